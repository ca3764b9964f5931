import type { LocalNotification } from '@/platform/types';

/** The device events that a browser lacks. Flows and the console trigger them through `window`. */
export interface SimulatedDevice {
  /** The outcome of a biometric prompt; `unenrolled` means that the device has no biometrics. */
  biometrics: 'accept' | 'reject' | 'unenrolled';
  notifications: LocalNotification[];
  tapNotification(notification: LocalNotification): void;
  runBackgroundTask(): Promise<unknown>;
}

declare global {
  interface Window {
    /** Set by the Playwright harness before the app loads. */
    cleardayApiUrl?: string;
    /** Set by a flow before the app loads, to override the initial `biometrics`. */
    cleardayBiometrics?: SimulatedDevice['biometrics'];
    cleardayDevice: SimulatedDevice;
  }
}
