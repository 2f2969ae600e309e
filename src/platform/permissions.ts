export type PermissionName = 'camera' | 'microphone' | 'location' | 'notifications';

/**
 * `undetermined`: the user has never been asked. `dismissed`: the user did not grant it, and the
 * system will prompt again. `denied`: the system last reported that it will not.
 */
export type PermissionStatus = 'granted' | 'denied' | 'dismissed' | 'undetermined';

export interface Permissions {
  /** Never shows a prompt. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
