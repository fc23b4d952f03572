/**
 * @dr.pogodin/react-native-fs over a temporary directory. Like the library, it
 * rejects `readDir`, `stat` and `unlink` for an absent path.
 */
import fs from 'node:fs';
import os from 'node:os';

const rootDirectory = `${os.tmpdir()}/findmark-native-${process.pid}`;

export const DocumentDirectoryPath = `${rootDirectory}/files`;
export const LibraryDirectoryPath = `${rootDirectory}/Library`;
export const CachesDirectoryPath = `${rootDirectory}/cache`;
export const TemporaryDirectoryPath = `${rootDirectory}/tmp/`;

export function createDirectories(): void {
  for (const path of [
    DocumentDirectoryPath,
    CachesDirectoryPath,
    TemporaryDirectoryPath,
  ]) {
    fs.mkdirSync(path, { recursive: true });
  }
}

export function removeDirectories(): void {
  fs.rmSync(rootDirectory, { recursive: true, force: true });
}

export const getFSInfo = jest.fn(async () => ({ freeSpace: 1e10 }));
export const exists = async (path: string) => fs.existsSync(path);
export const stat = async (path: string) => fs.statSync(path);
export const unlink = async (path: string) =>
  fs.rmSync(path, { recursive: true });
export const moveFile = async (sourcePath: string, destinationPath: string) =>
  fs.renameSync(sourcePath, destinationPath);

export const mkdir = jest.fn(async (path: string) => {
  fs.mkdirSync(path, { recursive: true });
});

export const writeFile = jest.fn(
  async (path: string, text: string, encoding: BufferEncoding = 'utf8') =>
    fs.writeFileSync(path, text, encoding),
);

export const appendFile = jest.fn(
  async (path: string, text: string, encoding: BufferEncoding = 'utf8') =>
    fs.appendFileSync(path, text, encoding),
);

export async function read(
  path: string,
  length: number,
  position: number,
  encoding: BufferEncoding = 'utf8',
) {
  return fs.readFileSync(path).toString(encoding, position, position + length);
}

export async function readDir(path: string) {
  return fs.readdirSync(path).map(name => {
    const stats = fs.statSync(`${path}/${name}`);
    const { size, mtime } = stats;
    return { name, size, mtime, isDirectory: () => stats.isDirectory() };
  });
}
