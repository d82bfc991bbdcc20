export type Permission = 'camera' | 'microphone' | 'motion' | 'music';

/** `unavailable` means that the device lacks the hardware. */
export type PermissionStatus = 'granted' | 'denied' | 'unavailable';

export interface PermissionService {
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission(permission: Permission): Promise<PermissionStatus>;
  /** Absent in a browser, which has no link to its site settings. */
  openSettings?(): Promise<void>;
}
