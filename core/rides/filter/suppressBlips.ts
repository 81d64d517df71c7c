import {type Vector, measureChordM} from '../../geo/vector';
import type {Leg} from './estimateMotion';
import type {Stage} from './stage';

// Drift rarely carries a position this far without slowing below the moving threshold.
const MIN_DEPARTURE_M = 15;

/** Holds back movement after a standstill until it covers 15 m, and else counts it as standing. */
export function suppressBlips(onLeg: (leg: Leg) => void): Stage<Leg> {
  const heldLegs: Leg[] = [];
  let standingPosition: Vector | undefined;

  function releaseLegs(motion: 'moving' | 'standing'): void {
    for (const leg of heldLegs) {
      leg.motion = motion;
      onLeg(leg);
    }
    heldLegs.length = 0;
  }

  return {
    push(leg) {
      if (leg.motion !== 'moving') {
        releaseLegs(leg.motion === 'gap' ? 'moving' : 'standing');
        standingPosition = leg.motion === 'gap' ? undefined : leg.end;
        onLeg(leg);
      } else if (standingPosition) {
        heldLegs.push(leg);
        if (measureChordM(standingPosition, leg.end) >= MIN_DEPARTURE_M) {
          standingPosition = undefined;
          releaseLegs('moving');
        }
      } else {
        onLeg(leg);
      }
    },
    flush: () => releaseLegs('standing'),
  };
}
