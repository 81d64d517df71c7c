import type {AccountContext} from '../account/accountContext';

const MAX_TITLE_LENGTH = 60;

export interface SharedText {
  /** Any text; it becomes the file name. */
  title: string;
  extension: string;
  mimeType: string;
  text: string;
}

/** Replaces what file systems and file URLs reserve, and limits the length. */
function toFileName(title: string, extension: string): string {
  const words = title.replace(/[\s\\/:*?"<>|#%.]+/g, ' ').trim();
  const baseName = Array.from(words).slice(0, MAX_TITLE_LENGTH).join('').trim();
  return `${baseName || 'Roostline'}.${extension}`;
}

/**
 * Opens the share sheet for `text` as a file. The file stays until the next share, as the receiving
 * app may read it late.
 */
export async function shareTextFile(
  {devices, directory}: AccountContext,
  {title, extension, mimeType, text}: SharedText,
): Promise<void> {
  const shareDirectory = `${directory}/shared`;
  const path = `${shareDirectory}/latest.${extension}`;
  await devices.files.makeDirectory(shareDirectory);
  await devices.files.writeText(path, text);
  await devices.handoffs.shareFile({path, name: toFileName(title, extension), mimeType});
}
