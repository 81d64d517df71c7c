import type {ScreenTable} from '../../navigation/params';
import {BikeDetailScreen} from './bikeDetail/BikeDetailScreen';
import {BikeFormScreen} from './bikeForm/BikeFormScreen';
import {CorrectMeterScreen} from './hours/CorrectMeterScreen';
import {HourLogScreen} from './hours/HourLogScreen';
import {NextRideScreen} from './nextRide/NextRideScreen';
import type {GarageParams} from './params';
import {PlanDetailScreen} from './plans/PlanDetailScreen';
import {PlanFormScreen} from './plans/PlanFormScreen';
import {SuggestedPlansScreen} from './plans/SuggestedPlansScreen';
import {RemindersScreen} from './reminders/RemindersScreen';
import {ServiceEntryScreen} from './services/ServiceEntryScreen';

export const garageScreens: ScreenTable<GarageParams> = {
  BikeForm: () => BikeFormScreen,
  BikeDetail: () => BikeDetailScreen,
  HourLog: () => HourLogScreen,
  CorrectMeter: () => CorrectMeterScreen,
  PlanDetail: () => PlanDetailScreen,
  PlanForm: () => PlanFormScreen,
  SuggestedPlans: () => SuggestedPlansScreen,
  ServiceEntry: () => ServiceEntryScreen,
  NextRide: () => NextRideScreen,
  Reminders: () => RemindersScreen,
};
