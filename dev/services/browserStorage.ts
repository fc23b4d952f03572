import type { KeyValueStore } from '../fakes/keyValueStore';

export function createLocalStore(namespace: string): KeyValueStore {
  return {
    get: key => localStorage.getItem(`${namespace}/${key}`) ?? undefined,
    set: (key, value) => localStorage.setItem(`${namespace}/${key}`, value),
    delete: key => localStorage.removeItem(`${namespace}/${key}`),
  };
}

async function listRootEntries(): Promise<string[]> {
  const names = [];
  for await (const name of (await navigator.storage.getDirectory()).keys()) {
    names.push(name);
  }
  return names;
}

export async function isStorageEmpty(): Promise<boolean> {
  return (await listRootEntries()).length === 0;
}

/** Deletes the files, the databases, the keychain and the store account. */
export async function eraseStorage(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  for (const name of await listRootEntries()) {
    await root.removeEntry(name, { recursive: true });
  }
  localStorage.clear();
}
