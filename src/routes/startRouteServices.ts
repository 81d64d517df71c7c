import type {AccountContext, AccountService} from '../account/accountContext';
import type {Recorder} from '../recording/startRecorder';
import {type OfflineMaps, startOfflineMaps} from './offline/startOfflineMaps';
import {type PlannerDrafts, openPlannerDrafts} from './planner/plannerDrafts';
import {type GuidanceService, startGuidance} from './startGuidance';
import {startHeightBackfill} from './startHeightBackfill';
import {startRoutePrefetch} from './startRoutePrefetch';

export interface RouteServices extends AccountService {
  guidance: GuidanceService['guidance'];
  offlineMaps: OfflineMaps;
  plannerDrafts: PlannerDrafts;
}

export function startRouteServices(account: AccountContext, recorder: Recorder): RouteServices {
  const guidanceService = startGuidance(account, recorder);
  const heightBackfill = startHeightBackfill(account);
  const prefetch = startRoutePrefetch(account);
  const offlineMaps = startOfflineMaps(account);
  const plannerDrafts = openPlannerDrafts(account);
  return {
    guidance: guidanceService.guidance,
    offlineMaps,
    plannerDrafts,
    async stop(options) {
      guidanceService.stop();
      await Promise.all([
        heightBackfill.stop(options),
        prefetch.stop(options),
        offlineMaps.stop(),
        plannerDrafts.stop(),
      ]);
    },
  };
}
