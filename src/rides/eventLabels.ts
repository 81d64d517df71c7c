import type {RideEventLabel} from '@roostline/core/records/rides';

export const EVENT_LABEL_NAMES: Record<RideEventLabel, string> = {
  fuel: 'Fuel',
  rest: 'Rest',
  repair: 'Repair',
  crash: 'Crash',
  photo: 'Photo',
  deadEnd: 'Dead end',
  blocked: 'Blocked',
  tooHard: 'Too hard',
  wrongTurn: 'Wrong turn',
};
