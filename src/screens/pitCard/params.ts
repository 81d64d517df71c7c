export type PitCardParams = {
  PitCard: {bikeId?: string} | undefined;
  EmergencyForm: undefined;
  RacePapersForm: undefined;
  BikeSpecForm: {bikeId: string};
  Setups: {bikeId: string};
  /** Without `setupId`, creates a setup from the current one's values. */
  SetupForm: {bikeId: string; setupId?: string};
  CompareSetups: {bikeId: string};
  Premix: {bikeId: string};
  Sag: {bikeId: string};
  Checklist: {bikeId?: string};
  ChecklistForm: undefined;
};
