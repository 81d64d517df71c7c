import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import type {AccountContext} from '../account/accountContext';

/** Downloads the account's archive straight to a file and opens the share sheet for it. */
export async function shareExport({api, devices, directory}: AccountContext): Promise<void> {
  const {files, handoffs, clock} = devices;
  const exportDirectory = `${directory}/export`;
  const path = `${exportDirectory}/archive.zip`;
  await files.makeDirectory(exportDirectory);
  try {
    await api.downloadFile('/me/export', path);
    await handoffs.shareFile({
      path,
      name: `roostline-${toCalendarDate(clock.now())}.zip`,
      mimeType: 'application/zip',
    });
  } finally {
    await files.removePath(exportDirectory);
  }
}
