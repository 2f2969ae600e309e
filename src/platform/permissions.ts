export type PermissionName = 'camera' | 'microphone' | 'location' | 'notifications';

/** `undetermined` means that the user has never been asked. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  /** Never shows a prompt. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
