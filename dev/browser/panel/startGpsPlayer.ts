import {movePoint} from '@roostline/core/geo/distance';
import type {Fix, RoutePoint} from '@roostline/core/geo/point';
import type {Observable} from '../../../src/device/system';
import {createObservable} from '../../../src/store/createObservable';
import type {Simulator} from '../../devices/createSimulator';
import {getJunction} from '../../practiceArea/trails';
import {NO_DETOUR, extendDetour, shortenDetour} from './detour';
import type {PlayableRide} from './playableRides';

const TICK_MS = 100;
const FIX_INTERVAL_MS = 1000;

export interface PlayerSettings {
  isPlaying: boolean;
  /** Multiple of real time. */
  speed: number;
  isSignalLost: boolean;
  /** Drifts sideways off the ride's line. */
  isOffCourse: boolean;
}

export interface PlayerState extends PlayerSettings {
  ride: PlayableRide | undefined;
  positionMs: number;
}

/**
 * Feeds the simulated GPS: a ride's fixes while playing, and a standing fix every second otherwise.
 */
export interface GpsPlayer {
  state: Observable<PlayerState>;
  /** The simulator is replaced whenever the app restarts. */
  setSimulator(simulator: Simulator | undefined): void;
  /** Moves the phone to the start of `ride`, or to the paddock if it is undefined. */
  loadRide(ride: PlayableRide | undefined): void;
  updateSettings(changes: Partial<PlayerSettings>): void;
}

export function startGpsPlayer(): GpsPlayer {
  const paddock = getJunction('paddock');
  const state = createObservable<PlayerState>({
    ride: undefined,
    positionMs: 0,
    isPlaying: false,
    speed: 10,
    isSignalLost: false,
    isOffCourse: false,
  });
  let simulator: Simulator | undefined;
  let location: RoutePoint = paddock;
  let nextFixIndex = 0;
  let lastFixT = 0;
  let lastTickAt = Date.now();
  let detour = NO_DETOUR;

  function updateState(changes: Partial<PlayerState>): void {
    state.setValue({...state.getSnapshot(), ...changes});
  }

  function emitFix({gps, clock}: Simulator, fix: Fix): void {
    const {ride, isSignalLost, isOffCourse} = state.getSnapshot();
    detour = isOffCourse ? extendDetour(detour, fix, ride?.fixes ?? [fix]) : shortenDetour(detour);
    location = fix;
    lastFixT = fix.t;
    clock.advanceTo(fix.t);
    if (!isSignalLost) {
      gps.deliverFix({...fix, ...movePoint(fix, detour.distanceM, detour.bearingDeg)});
    }
  }

  function advancePlayback(phone: Simulator, ride: PlayableRide, realElapsedMs: number): void {
    const {positionMs, speed} = state.getSnapshot();
    const targetMs = Math.min(ride.durationMs, positionMs + realElapsedMs * speed);
    // The clock time of the ride's first fix; the clock has already run on by `realElapsedMs`.
    const startT = phone.clock.now() - realElapsedMs - positionMs;
    for (let fix = ride.fixes[nextFixIndex]; fix && fix.t <= targetMs;) {
      emitFix(phone, {...fix, t: startT + fix.t});
      nextFixIndex += 1;
      fix = ride.fixes[nextFixIndex];
    }
    phone.clock.advanceTo(startT + targetMs);
    updateState({positionMs: targetMs, isPlaying: targetMs < ride.durationMs});
  }

  setInterval(() => {
    const {ride, isPlaying} = state.getSnapshot();
    // The cap keeps a throttled browser tab from skipping ahead.
    const realElapsedMs = Math.min(Date.now() - lastTickAt, 2 * FIX_INTERVAL_MS);
    if (simulator && ride && isPlaying) {
      advancePlayback(simulator, ride, realElapsedMs);
    } else if (simulator && simulator.clock.now() - lastFixT >= FIX_INTERVAL_MS) {
      emitFix(simulator, {...location, t: simulator.clock.now(), speedMps: 0, accuracyM: 4});
    }
    lastTickAt = Date.now();
  }, TICK_MS);

  return {
    state,
    setSimulator(value) {
      simulator = value;
    },
    loadRide(ride) {
      location = ride?.fixes[0] ?? paddock;
      nextFixIndex = 0;
      detour = NO_DETOUR;
      updateState({ride, positionMs: 0, isPlaying: false, isOffCourse: false});
    },
    updateSettings: updateState,
  };
}
