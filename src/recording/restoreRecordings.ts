import type {AccountContext} from '../account/accountContext';
import {selectRecord} from '../store/records/selectors';
import {readLocalTrack} from '../sync/trackFiles';
import {createLiveRide} from './createLiveRide';
import {readDrafts, removeDraft} from './rideDrafts';
import type {Recording} from './saveRecording';

/** Returns the rides that an earlier run of the app left unsaved, oldest first. */
export async function restoreRecordings(account: AccountContext): Promise<Recording[]> {
  const recordings: Recording[] = [];
  for (const draft of await readDrafts(account)) {
    if (selectRecord(account.store.getState(), 'rides', draft.id)) {
      await removeDraft(account, draft.id);
    } else {
      recordings.push({
        draft: {...draft, status: draft.status === 'recording' ? 'interrupted' : draft.status},
        live: createLiveRide(await readLocalTrack(account, draft.id)),
      });
    }
  }
  return recordings;
}
