export type PitCardParams = {PitCard: undefined};
