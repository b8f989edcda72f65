/** What the app exchanges with other apps on the device. */
export interface SharingServices {
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  /** Returns '' when the clipboard holds no text or the user denies access. */
  readClipboardText: () => Promise<string>;
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Reports the URL that launched the app, if any, and each later one. Returns a function that unsubscribes. */
  subscribeToIncomingLinks: (listener: (url: string) => void) => () => void;
  /** Returns a cryptographically random code. */
  createInviteCode: () => string;
}
