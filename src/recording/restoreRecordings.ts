import type {AccountContext} from '../account/accountContext';
import {selectRecord} from '../store/records/selectors';
import {readLocalTrack} from '../sync/trackFiles';
import {createLiveRide} from './createLiveRide';
import {type RideDraft, readDrafts, removeDraft} from './rideDrafts';
import type {Recording} from './saveRecording';

async function restoreRecording(
  account: AccountContext,
  draft: RideDraft,
): Promise<Recording | undefined> {
  if (selectRecord(account.store.getState(), 'rides', draft.id)) {
    await removeDraft(account, draft.id);
    return undefined;
  }
  return {
    draft: {...draft, status: draft.status === 'recording' ? 'interrupted' : draft.status},
    live: createLiveRide(await readLocalTrack(account, draft.id)),
  };
}

/** Returns the rides that an earlier run left unsaved, oldest first. An unreadable one waits for the next launch. */
export async function restoreRecordings(account: AccountContext): Promise<Recording[]> {
  const drafts = await readDrafts(account);
  const recordings = await Promise.all(
    drafts.map(draft => restoreRecording(account, draft).catch(() => undefined)),
  );
  return recordings.filter(recording => recording !== undefined);
}
