// PLACEHOLDER, owner: voice
/** Used by App, once: commits finished recordings that an earlier process left. */
export function useRecordingRecovery(): void {}
