import type {DownloadFailure} from '../../../routes/offline/downloadTiles';
import {BYTES_PER_MEGABYTE, MAX_DOWNLOAD_BYTES} from '../../../routes/offline/limits';

export function formatSize(sizeBytes: number): string {
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  return `${megabytes < 10 ? Math.ceil(megabytes * 10) / 10 : Math.round(megabytes)}\u00A0MB`;
}

export const OFFLINE_STATUS_LABELS = {
  none: 'Offline map',
  partial: 'Partly downloaded',
  ready: 'Ready offline',
} as const;

export const FAILURE_MESSAGES: Record<DownloadFailure, string> = {
  connection: 'The connection dropped. Resume when you have signal.',
  refused: 'The map provider is not sending maps just now. Try again later.',
  notCovered: 'This layer has no map for part of the route. Try another layer.',
  storage: 'Your phone is short of space. Free some and try again.',
  sizeLimit: `Offline maps are limited to ${formatSize(MAX_DOWNLOAD_BYTES)}. Delete one to make room.`,
  tooLong: 'This route is too long for one download. Split it into day stages.',
};
