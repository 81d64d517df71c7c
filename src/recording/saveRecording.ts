import type {AccountContext} from '../account/accountContext';
import {runStepsAsync} from '../rides/runStepsAsync';
import {saveRide} from '../rides/saveRide';
import {getTrackPath} from '../sync/trackFiles';
import type {LiveRide} from './createLiveRide';
import type {RideWriter} from './createRideWriter';
import {type RideDraft, removeDraft} from './rideDrafts';

const MIN_RIDE_POINTS = 2;

export interface Recording {
  draft: RideDraft;
  live: LiveRide;
}

/**
 * Turns a finished recording into a ride record, or discards it and returns false if it has no
 * usable fixes. Rejects, changing nothing, if its points cannot be written.
 */
export async function saveRecording(
  account: AccountContext,
  writer: RideWriter,
  {draft, live}: Recording,
  onProgress?: (fraction: number) => void,
): Promise<boolean> {
  const {id, bikeId, setupId, routeId, direction} = draft;
  const {points} = live;
  if (points.length >= MIN_RIDE_POINTS) {
    await writer.flushWrites();
    const analysis = await runStepsAsync(live.finishAnalysis(), {onProgress});
    if (saveRide(account, {id, bikeId, setupId, routeId, direction}, {points, analysis})) {
      // If the record cannot be stored now, the draft stays and the next launch saves it again.
      await account
        .flushStore()
        .then(() => removeDraft(account, id))
        .catch(() => undefined);
      return true;
    }
  }
  await writer.cancelWrites(id);
  await account.devices.files.removePath(getTrackPath(account, id));
  await removeDraft(account, id);
  return false;
}
