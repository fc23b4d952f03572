/** Native modules reject with plain objects and strings as well as errors. */
function readProperty(error: unknown, name: 'code' | 'message'): unknown {
  return Reflect.get(Object(error), name);
}

export function getErrorCode(error: unknown): unknown {
  return readProperty(error, 'code');
}

export function getErrorMessage(error: unknown): string {
  return String(readProperty(error, 'message') ?? error);
}

/** Matches errno 28 and SQLITE_FULL, whose texts are not localized. */
export function isDiskFullError(error: unknown): boolean {
  return /ENOSPC|No space left on device|disk is full/.test(
    getErrorMessage(error),
  );
}
