import { LANGUAGES } from '../src/domain/languages';
import { BILLING_MODES } from './FakeBilling';
import {
  type ControlState,
  DEVICE_CONTROL_VALUES,
} from './fakes/deviceControls';

/** Each control is also a query parameter. Its first value is the default. */
export const PREVIEW_CONTROL_VALUES = {
  ...DEVICE_CONTROL_VALUES,
  billing: BILLING_MODES,
  /** `owned` makes the store confirm a purchase, also a pending or late one. */
  purchase: ['none', 'owned'],
  /** `hidden` resolves authentication without asking. */
  lockPrompt: ['shown', 'hidden'],
  appState: ['active', 'background'],
  /** The device's language, which first run and the sample data adopt. */
  language: ['browser', ...LANGUAGES],
  /** Read at startup, and ignored unless the storage is empty. */
  sampleData: ['0', '1'],
  /** `auto` shows the status and home bars only inside the phone frame. */
  systemBars: ['auto', 'shown'],
  /** Read at startup. Text grows only under Chromium's mobile emulation. */
  fontScale: ['1', '2'],
} as const;

export type PreviewControls = ControlState<typeof PREVIEW_CONTROL_VALUES>;

declare global {
  interface Window {
    /** Defined once the app is mounted. */
    preview: { setControls(changes: Partial<PreviewControls>): void };
  }
}
