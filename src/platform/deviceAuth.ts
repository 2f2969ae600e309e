/** `unsupported`: this version of the system has no prompt that accepts the passcode. */
export type DeviceAuthAvailability = 'available' | 'no-passcode' | 'unsupported';

/** The system's prompt for the owner's face, fingerprint or passcode. */
export interface DeviceAuth {
  getAvailability(): Promise<DeviceAuthAvailability>;
  /** Shows `reason` in the prompt. Resolves with false when it is cancelled; rejects on a failure. */
  authenticateOwner(reason: string): Promise<boolean>;
}
