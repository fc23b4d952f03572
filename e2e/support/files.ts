import { buffer } from 'node:stream/consumers';
import type { Locator, Page } from '@playwright/test';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

/** Presses `trigger` and gives `files` to the picker that it opens. */
export async function chooseFiles(
  trigger: Locator,
  files: NamedFile[],
): Promise<void> {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles(
    files.map(({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

/** Presses `trigger` and resolves to the file that it exports or shares. */
export async function catchDownload(trigger: Locator): Promise<NamedFile> {
  const [download] = await Promise.all([
    trigger.page().waitForEvent('download', { timeout: 120_000 }),
    trigger.click(),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: new Uint8Array(await buffer(await download.createReadStream())),
  };
}

export interface StoredFile {
  /** Under `/data`, `/databases`, `/cache` or `/tmp`. */
  path: string;
  bytes: Uint8Array;
}

/** Every file on the simulated device, as stored. The app should be idle. */
export async function readStoredFiles(page: Page): Promise<StoredFile[]> {
  const encodedFiles = await page.evaluate(async () => {
    const files = [];
    const directories = [
      { path: '', handle: await navigator.storage.getDirectory() },
    ];
    for (const directory of directories) {
      for await (const [name, handle] of directory.handle.entries()) {
        const path = `${directory.path}/${name}`;
        if (handle instanceof FileSystemDirectoryHandle) {
          directories.push({ path, handle });
        } else if (handle instanceof FileSystemFileHandle) {
          const contents = await (await handle.getFile()).arrayBuffer();
          files.push({ path, base64: new Uint8Array(contents).toBase64() });
        }
      }
    }
    return files;
  });
  return encodedFiles.map(({ path, base64 }) => ({
    path,
    bytes: new Uint8Array(Buffer.from(base64, 'base64')),
  }));
}

/** Replaces a stored file's bytes, or deletes the file when `bytes` is null. */
export async function replaceStoredFile(
  page: Page,
  path: string,
  bytes: Uint8Array | null,
): Promise<void> {
  await page.evaluate(
    async ({ segments, base64 }) => {
      const fileName = segments.pop()!;
      let directory = await navigator.storage.getDirectory();
      for (const name of segments) {
        directory = await directory.getDirectoryHandle(name);
      }
      if (base64 === null) {
        await directory.removeEntry(fileName);
        return;
      }
      const handle = await directory.getFileHandle(fileName);
      const stream = await handle.createWritable();
      await stream.write(Uint8Array.fromBase64(base64).slice());
      await stream.close();
    },
    {
      segments: path.split('/').filter(Boolean),
      base64: bytes && Buffer.from(bytes).toString('base64'),
    },
  );
}
