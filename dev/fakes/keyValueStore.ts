/** State that outlives an app restart: a Map in tests, localStorage in the preview. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
}
