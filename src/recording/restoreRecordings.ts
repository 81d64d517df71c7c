import type {AccountContext} from '../account/accountContext';
import {type StepOptions, runStepsAsync} from '../rides/runStepsAsync';
import {selectRecord} from '../store/records/selectors';
import {readLocalTrack} from '../sync/trackFiles';
import {replayLiveRide} from './createLiveRide';
import {type RideDraft, readDrafts, removeDraft} from './rideDrafts';
import type {Recording} from './saveRecording';

async function restoreRecording(
  account: AccountContext,
  draft: RideDraft,
  options: StepOptions,
): Promise<Recording | undefined> {
  if (selectRecord(account.store.getState(), 'rides', draft.id)) {
    await removeDraft(account, draft.id);
    return undefined;
  }
  const points = await readLocalTrack(account, draft.id);
  return {
    draft: {...draft, status: draft.status === 'recording' ? 'interrupted' : draft.status},
    live: await runStepsAsync(replayLiveRide(points), options),
  };
}

/**
 * Returns the rides that an earlier run left unsaved, oldest first. An unreadable one waits for the
 * next launch.
 */
export async function restoreRecordings(
  account: AccountContext,
  options: StepOptions,
): Promise<Recording[]> {
  const drafts = await readDrafts(account);
  const recordings = await Promise.all(
    drafts.map(draft => restoreRecording(account, draft, options).catch(() => undefined)),
  );
  return recordings.filter(recording => recording !== undefined);
}
