import {idField} from '@roostline/core/records/fields';
import {rideSchema} from '@roostline/core/records/rides';
import {z} from 'zod';
import type {AccountContext} from '../account/accountContext';
import {readJsonFile, writeJsonFile} from '../account/atomicFiles';

const rideDraftSchema = z.object({
  id: idField,
  /** `interrupted` means that the app was killed while recording. */
  status: z.enum(['recording', 'paused', 'interrupted', 'finished']),
  /** Epoch milliseconds. */
  createdAt: z.number(),
  direction: rideSchema.shape.direction,
  routeId: idField.optional(),
  bikeId: idField.optional(),
  setupId: idField.optional(),
});

/** A ride that has no record in storage yet. Its points are in the ride's track file. */
export type RideDraft = z.output<typeof rideDraftSchema>;

function getDraftsDirectory({directory}: AccountContext): string {
  return `${directory}/recordings`;
}

function getDraftPath(account: AccountContext, rideId: string): string {
  return `${getDraftsDirectory(account)}/${rideId}/draft.json`;
}

export function writeDraft(account: AccountContext, draft: RideDraft): Promise<void> {
  return writeJsonFile(account.devices.files, getDraftPath(account, draft.id), draft);
}

export function removeDraft(account: AccountContext, rideId: string): Promise<void> {
  return account.devices.files.removePath(`${getDraftsDirectory(account)}/${rideId}`);
}

async function readDraft(account: AccountContext, rideId: string): Promise<RideDraft> {
  try {
    const value = await readJsonFile(account.devices.files, getDraftPath(account, rideId));
    return rideDraftSchema.parse(value);
  } catch {
    // The directory name still identifies the track, so a corrupt draft loses only its links.
    return {id: rideId, status: 'interrupted', createdAt: 0, direction: 'none'};
  }
}

/** Oldest first. */
export async function readDrafts(account: AccountContext): Promise<RideDraft[]> {
  const entries = await account.devices.files.listDirectory(getDraftsDirectory(account));
  const drafts = await Promise.all(entries.map(entry => readDraft(account, entry.name)));
  return drafts.sort((a, b) => a.createdAt - b.createdAt);
}
