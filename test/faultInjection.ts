import { createHash } from 'node:crypto';
import type { Services } from '../src/services';

/** After a `death`, every later operation fails too, until the restart. */
type FaultKind = 'error' | 'death';

export interface FaultInjector {
  /** The same device, seen through a process that can fail. */
  services: Services;
  /** Fails the operation that comes after `successCount` further ones. */
  scheduleFault(kind: FaultKind, successCount: number): void;
  hasFailed(): boolean;
}

/** Covers every file, SQL and keychain operation. */
export function createFaultInjector(device: Services): FaultInjector {
  let fault: { kind: FaultKind; remainingCount: number } | null = null;
  let hasFailed = false;

  /** A failing write stores half of its bytes first. */
  function wrapMethods<Target extends object>(target: Target): Target {
    const methods = Object.entries(target)
      .filter(([, value]) => typeof value === 'function')
      .map(([name, method]) => [
        name,
        async (...parameters: unknown[]) => {
          if (hasFailed && fault?.kind === 'death') {
            throw new Error(`Process is dead: operation=${name}`);
          }
          if (fault && fault.remainingCount-- === 0) {
            hasFailed = true;
            const [path, bytes] = parameters;
            if (bytes instanceof Uint8Array) {
              await method(path, bytes.subarray(0, bytes.length / 2));
            }
            throw new Error(`Injected fault: operation=${name}`);
          }
          return method(...parameters);
        },
      ]);
    return { ...target, ...Object.fromEntries(methods) };
  }

  const { open, remove } = device.sqlDriver;
  return {
    services: {
      ...device,
      fileSystem: wrapMethods(device.fileSystem),
      keyStorage: wrapMethods(device.keyStorage),
      sqlDriver: wrapMethods({
        remove,
        open: async (name: string) => wrapMethods(await open(name)),
      }),
    },
    scheduleFault(kind, successCount) {
      fault = { kind, remainingCount: successCount };
    },
    hasFailed: () => hasFailed,
  };
}

/** Makes ids repeat from run to run, so that stored states can be compared. */
export function seedRandomBytes({ crypto }: Services): void {
  let callCount = 0;
  crypto.getRandomBytes = byteCount =>
    new Uint8Array(
      createHash('shake256', { outputLength: byteCount })
        .update(String(callCount++))
        .digest(),
    );
}
