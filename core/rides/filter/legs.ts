import {type Vector, divideDifference, measureChordM} from '../../geo/vector';

interface TimedPosition extends Vector {
  t: number;
}

export function measureSpeedMps(from: TimedPosition, to: TimedPosition): number {
  return (measureChordM(from, to) * 1000) / (to.t - from.t);
}

export function measureVelocity(from: TimedPosition, to: TimedPosition): Vector {
  return divideDifference(from, to, (to.t - from.t) / 1000);
}
