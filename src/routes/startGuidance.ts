import type {TrackPoint} from '@roostline/core/geo/point';
import type {Route} from '@roostline/core/records/routes';
import {type Direction, orderPoints} from '@roostline/core/routes/direction';
import {type MeasuredLine, getLengthM, measureLine} from '@roostline/core/routes/measuredLine';
import {type RouteProgress, createRouteTracker} from '@roostline/core/routes/routeTracker';
import type {AccountContext} from '../account/accountContext';
import type {Unsubscribe} from '../device/subscription';
import type {Observable} from '../device/system';
import type {Recorder} from '../recording/startRecorder';
import {createObservable} from '../store/createObservable';
import {selectRecord} from '../store/records/selectors';
import {loadRoutePoints} from '../sync/routeFiles';

const REPLAY_SAMPLE_COUNT = 1000;
const REPLAY_RECENT_COUNT = 120;

export interface Guidance extends Pick<RouteProgress, 'remainingM' | 'isFinished' | 'isOffRoute'> {
  routeId: string;
  routeName: string;
  /** The route in riding order. */
  line: MeasuredLine;
  /** The share of the route behind the rider, from 0 to 1. */
  fraction: number;
  /** Undefined before the first fix. */
  progress?: RouteProgress;
}

export interface GuidanceService {
  /** Undefined unless the current ride follows a route. */
  guidance: Observable<Guidance | undefined>;
  stop(): void;
}

/** Samples a long ride, so that restoring its progress does not delay the app's start. */
function selectReplayPoints(points: readonly TrackPoint[]): TrackPoint[] {
  const stride = Math.ceil(points.length / REPLAY_SAMPLE_COUNT);
  return points.filter(
    (_, index) => index % stride === 0 || index >= points.length - REPLAY_RECENT_COUNT,
  );
}

function buildGuidance(route: Route, line: MeasuredLine, progress?: RouteProgress): Guidance {
  const lengthM = getLengthM(line);
  const {
    progressM = 0,
    remainingM = lengthM,
    isFinished = false,
    isOffRoute = false,
  } = progress ?? {};
  return {
    routeId: route.id,
    routeName: route.name,
    line,
    fraction: progressM / (lengthM || 1),
    progress,
    remainingM,
    isFinished,
    isOffRoute,
  };
}

/**
 * Follows the recorder's points along the ride's route. It uses no timer, so the alarm also sounds
 * with the screen off.
 */
export function startGuidance(account: AccountContext, recorder: Recorder): GuidanceService {
  const {store, devices} = account;
  const guidance = createObservable<Guidance | undefined>(undefined);
  /**
   * Exists from the start of loading until the ride ends; it outlasts the 12 h split and edits to
   * the route.
   */
  let session: {unsubscribe?: Unsubscribe} | undefined;

  function publishGuidance(next: Guidance): void {
    const hasLeftRoute = next.isOffRoute && !guidance.getSnapshot()?.isOffRoute;
    if (hasLeftRoute && recorder.ride.getSnapshot()?.status === 'recording') {
      devices.alerts.playAlarm();
    }
    guidance.setValue(next);
  }

  function followRoute(route: Route, line: MeasuredLine): Unsubscribe {
    const {addPoint} = createRouteTracker(line);
    const restoredProgress = selectReplayPoints(recorder.getPoints()).map(addPoint).at(-1);
    publishGuidance(buildGuidance(route, line, restoredProgress));
    return recorder.subscribeToPoints(point =>
      publishGuidance(buildGuidance(route, line, addPoint(point))),
    );
  }

  function endSession(): void {
    session?.unsubscribe?.();
    session = undefined;
    guidance.setValue(undefined);
  }

  async function startSession(route: Route, direction: Direction): Promise<void> {
    const startedSession: typeof session = {};
    session = startedSession;
    const points = await loadRoutePoints(account, route).catch(() => undefined);
    if (session !== startedSession) {
      return;
    }
    if (points) {
      session.unsubscribe = followRoute(route, measureLine(orderPoints(points, direction)));
    } else {
      // The points are on the server only; reconnecting tries again.
      endSession();
    }
  }

  function updateSession(): void {
    const ride = recorder.ride.getSnapshot();
    const route = selectRecord(store.getState(), 'routes', ride?.routeId);
    if (!ride) {
      endSession();
    } else if (route && !session) {
      void startSession(route, ride.direction);
    }
  }

  const subscriptions = [
    recorder.ride.subscribe(updateSession),
    devices.isOnline.subscribe(updateSession),
  ];
  updateSession();

  return {
    guidance,
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      endSession();
    },
  };
}
