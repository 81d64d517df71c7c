export type PitCardParams = {PitCard: {bikeId?: string} | undefined};
