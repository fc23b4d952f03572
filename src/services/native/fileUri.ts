const SCHEME = 'file://';

/** File names hold users' titles, so `#`, `?` and `%` must be escaped too. */
export function toFileUri(path: string): string {
  return SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(SCHEME.length));
}
