import type { StoreApi } from 'zustand';

const PERMISSION_STATUSES = ['granted', 'undetermined', 'denied'] as const;

/** The simulated device's conditions. The first value of each is its default. */
export const DEVICE_CONTROL_VALUES = {
  network: ['online', 'offline'],
  cameraPermission: PERMISSION_STATUSES,
  microphonePermission: PERMISSION_STATUSES,
  /** The user's response to a request for an `undetermined` permission. */
  permissionResponse: ['granted', 'denied'],
  /** `low` is 50 MB. `full` also rejects file and database writes. */
  freeStorage: ['ample', 'low', 'full', 'unknown'],
  dictation: [
    'supported',
    'unsupported',
    'permissionDenied',
    'disabled',
    'failed',
  ],
  ads: ['loaded', 'slow', 'failed', 'none'],
  /** The result of the next authentication prompt. */
  deviceLock: ['authenticated', 'cancelled', 'failed', 'unavailable'],
} as const;

export type ControlValues = Record<string, readonly string[]>;

export type ControlState<Values extends ControlValues> = {
  -readonly [Name in keyof Values]: Values[Name][number];
};

export type DeviceControls = ControlState<typeof DEVICE_CONTROL_VALUES>;

export interface DeviceControlStore extends Pick<
  StoreApi<DeviceControls>,
  'getState' | 'subscribe'
> {
  setState(changes: Partial<DeviceControls>): void;
}

export function getDefaultControls<Values extends ControlValues>(
  values: Values,
): ControlState<Values> {
  return Object.fromEntries(
    Object.entries(values).map(([name, options]) => [name, options[0]]),
  ) as ControlState<Values>;
}
