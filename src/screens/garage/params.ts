export type BikeTab = 'maintenance' | 'history' | 'tires';

export type GarageParams = {
  BikeForm: {bikeId?: string} | undefined;
  BikeDetail: {bikeId: string; tab?: BikeTab};
  HourLog: {bikeId: string};
  CorrectMeter: {bikeId: string; hoursText?: string};
  PlanDetail: {planId: string};
  PlanForm: {bikeId: string; planId?: string};
  SuggestedPlans: {bikeId: string};
  /** `planIds` are ticked in a new entry. */
  ServiceEntry: {bikeId: string; serviceId?: string; planIds?: string[]};
  NextRide: undefined;
  Reminders: undefined;
};
