import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** Calendar dates, as YYYY-MM-DD. */
  value: string;
  maximumDate: string;
  locale: string;
  colorScheme: 'dark' | 'light';
  accentColor: string;
  accessibilityLabel: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

/** Mounted while a date is being chosen: an inline calendar on iOS, a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;

export interface AuthBrowser {
  /** Where the hosted sign-in page sends the user back. */
  redirectUri: string;
  /** Resolves to the full redirect URL, or to null when the user closes the browser. */
  openAuthSession(url: string): Promise<string | null>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Connectivity {
  getIsOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface CrashReporter {
  /** `operation` is a constant that names the failed step. It never holds user data. */
  reportError(error: unknown, operation: string): void;
}

export interface DeviceDetails {
  appVersion: string;
  /** The preferred language, as a BCP 47 tag such as `fr-FR`. */
  getLocale(): string;
}

export type HapticPattern =
  'selection' | 'light' | 'medium' | 'heavy' | 'rigid' | 'success' | 'warning' | 'error';

export interface Haptics {
  play(pattern: HapticPattern): void;
}

export interface SplashScreen {
  hide(): void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}
