export type PermissionName = 'camera' | 'microphone';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  /** Does not prompt. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts when the system still allows it. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
