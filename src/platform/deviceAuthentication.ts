/** `unavailable`: the device has no passcode. `failed`: not recognized, or locked out. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'unavailable' | 'failed';

export interface DeviceAuthentication {
  /** Asks for biometrics or the device passcode. The app is not active while the prompt shows. */
  authenticate(promptTitle: string): Promise<AuthenticationResult>;
}
