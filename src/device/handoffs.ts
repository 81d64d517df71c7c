/** Actions that another app or the system completes. */
export interface HandoffDevice {
  /** Opens the share sheet for the file at a `FileDevice` path, offered under `name`. */
  shareFile(file: {path: string; name: string; mimeType: string}): Promise<void>;
  callNumber(phoneNumber: string): Promise<void>;
  composeTextMessage(message: {phoneNumber?: string; body: string}): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  copyText(text: string): void;
}
