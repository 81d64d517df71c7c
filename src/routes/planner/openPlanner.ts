import {
  SEGMENT_PATH,
  type SegmentRequest,
  segmentResponseSchema,
} from '@roostline/core/api/routing';
import {clamp} from '@roostline/core/math/clamp';
import type {Route} from '@roostline/core/records/routes';
import {
  type Plan,
  type ResolvedPlan,
  resolvePlan,
} from '@roostline/core/routes/planner/resolvePlan';
import {
  joinSegments,
  restorePlan,
  sampleBareSegment,
} from '@roostline/core/routes/planner/savedPlan';
import type {Waypoints} from '@roostline/core/routes/planner/waypoints';
import type {AccountContext} from '../../account/accountContext';
import type {Unsubscribe} from '../../device/subscription';
import type {Observable} from '../../device/system';
import {createObservable} from '../../store/createObservable';
import {selectRecord} from '../../store/records/selectors';
import {loadRoutePoints} from '../../sync/routeFiles';
import {saveRoute} from '../saveRoute';
import type {PlannerDrafts} from './plannerDrafts';

const RETRY_INTERVAL_MS = 20_000;
const EMPTY_PLAN: Plan = {waypoints: [], segmentsByKey: {}};

export interface PlannerState extends ResolvedPlan {
  waypoints: Waypoints;
  canUndo: boolean;
  canRedo: boolean;
  hasChanges: boolean;
  /** True from reopening a draft until the next edit. */
  isRestoredDraft: boolean;
  /** True while a segment awaits its first reply. */
  isRouting: boolean;
  isDraftFailing: boolean;
}

export interface Planner {
  state: Observable<PlannerState>;
  /** Sends and retries requests until the returned function is called. */
  startRouting: () => Unsubscribe;
  editWaypoints(edit: (waypoints: Waypoints) => Waypoints): void;
  undoEdit: () => void;
  redoEdit: () => void;
  /** Returns to the saved route, or to an empty plan. It can be undone. */
  discardChanges: () => void;
  savePlan: (fields: Pick<Route, 'name' | 'bikeId'>) => Promise<Route>;
}

/** Opens the route `routeId`, or a new one, at its draft if it has one. */
export async function openPlanner(
  account: AccountContext,
  drafts: PlannerDrafts,
  routeId?: string,
): Promise<Planner> {
  const {api, devices, store} = account;
  const route = selectRecord(store.getState(), 'routes', routeId);
  const savedPlan = route ? restorePlan(route, await loadRoutePoints(account, route)) : EMPTY_PLAN;
  const draft = await drafts.readDraft(routeId);
  const segmentsByKey = {...savedPlan.segmentsByKey, ...draft?.segmentsByKey};
  const history = draft ? [savedPlan.waypoints, draft.waypoints] : [savedPlan.waypoints];
  const requestedKeys = new Set<string>();
  const failedKeys = new Set<string>();
  let historyIndex = history.length - 1;
  let isDraftFailing = false;
  /** Undefined while routing is stopped. */
  let abortController: AbortController | undefined;
  const state = createObservable(buildState());

  function buildState(): PlannerState {
    const waypoints = history[historyIndex]!;
    const resolved = resolvePlan({waypoints, segmentsByKey});
    return {
      ...resolved,
      waypoints,
      canUndo: historyIndex > 0,
      canRedo: historyIndex < history.length - 1,
      hasChanges: waypoints !== savedPlan.waypoints,
      isRestoredDraft: waypoints === draft?.waypoints && history.length === 2,
      isRouting:
        devices.isOnline.getSnapshot() &&
        [...resolved.missingRequests.keys()].some(key => !failedKeys.has(key)),
      isDraftFailing,
    };
  }

  async function storeDraft(): Promise<void> {
    const {hasChanges, waypoints, usedSegments} = state.getSnapshot();
    const plan =
      hasChanges && waypoints.length > 0 ? {waypoints, segmentsByKey: usedSegments} : undefined;
    const hasFailed = await drafts.writeDraft(routeId, plan).then(
      () => false,
      () => true,
    );
    if (hasFailed !== isDraftFailing) {
      isDraftFailing = hasFailed;
      state.setValue(buildState());
    }
  }

  async function requestSegment(
    key: string,
    body: SegmentRequest,
    signal: AbortSignal,
  ): Promise<void> {
    requestedKeys.add(key);
    const segment = await api
      .sendRequest({
        method: 'POST',
        path: SEGMENT_PATH,
        body,
        schema: segmentResponseSchema,
        signal,
      })
      .catch(() => undefined);
    if (signal.aborted) {
      return;
    }
    if (segment) {
      segmentsByKey[key] = segment;
      publishChange();
    } else {
      failedKeys.add(key);
      state.setValue(buildState());
    }
  }

  function requestMissingSegments(): void {
    for (const [key, request] of state.getSnapshot().missingRequests) {
      if (abortController && !requestedKeys.has(key)) {
        void requestSegment(key, request, abortController.signal);
      }
    }
  }

  function retryFailedRequests(): void {
    failedKeys.forEach(key => requestedKeys.delete(key));
    requestMissingSegments();
  }

  function publishChange(): void {
    state.setValue(buildState());
    requestMissingSegments();
    void storeDraft();
  }

  function moveInHistory(step: 1 | -1): void {
    historyIndex = clamp(historyIndex + step, 0, history.length - 1);
    publishChange();
  }

  function editWaypoints(edit: (waypoints: Waypoints) => Waypoints): void {
    const edited = edit(history[historyIndex]!);
    if (edited !== history[historyIndex]) {
      history.splice(historyIndex + 1, Infinity, edited);
      moveInHistory(1);
    }
  }

  function abortRequests(): void {
    abortController?.abort();
    abortController = undefined;
    requestedKeys.clear();
  }

  return {
    state,
    startRouting() {
      abortController = new AbortController();
      requestMissingSegments();
      const interval = setInterval(retryFailedRequests, RETRY_INTERVAL_MS);
      const unsubscribe = devices.isOnline.subscribe(retryFailedRequests);
      return () => {
        clearInterval(interval);
        unsubscribe();
        abortRequests();
      };
    },
    editWaypoints,
    undoEdit: () => moveInHistory(-1),
    redoEdit: () => moveInHistory(1),
    discardChanges: () => editWaypoints(() => savedPlan.waypoints),
    async savePlan(fields) {
      const {segments, missingRequests} = state.getSnapshot();
      const line = joinSegments(
        missingRequests.size > 0 ? segments.map(sampleBareSegment) : segments,
      );
      const savedRoute = await saveRoute(account, {id: routeId, ...fields, ...line});
      // A late reply would write the draft again.
      abortRequests();
      // The draft stays if the route exists in memory only.
      await account
        .flushStore()
        .then(() => drafts.writeDraft(routeId, undefined))
        .catch(() => undefined);
      return savedRoute;
    },
  };
}
