export interface SystemLinks {
  /** The published privacy policy and terms of use, or null when the build has none. */
  privacyUrl: string | null;
  termsUrl: string | null;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
