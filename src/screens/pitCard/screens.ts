import type {ScreenTable} from '../../navigation/params';
import {BikeSpecFormScreen} from './forms/BikeSpecFormScreen';
import {ChecklistFormScreen} from './forms/ChecklistFormScreen';
import {EmergencyFormScreen} from './forms/EmergencyFormScreen';
import {RacePapersFormScreen} from './forms/RacePapersFormScreen';
import type {PitCardParams} from './params';
import {PitCardScreen} from './PitCardScreen';
import {CompareSetupsScreen} from './setups/CompareSetupsScreen';
import {SetupFormScreen} from './setups/SetupFormScreen';
import {SetupsScreen} from './setups/SetupsScreen';
import {ChecklistScreen} from './tools/ChecklistScreen';
import {PremixScreen} from './tools/PremixScreen';
import {SagScreen} from './tools/SagScreen';

export const pitCardScreens: ScreenTable<PitCardParams> = {
  PitCard: () => PitCardScreen,
  EmergencyForm: () => EmergencyFormScreen,
  RacePapersForm: () => RacePapersFormScreen,
  BikeSpecForm: () => BikeSpecFormScreen,
  Setups: () => SetupsScreen,
  SetupForm: () => SetupFormScreen,
  CompareSetups: () => CompareSetupsScreen,
  Premix: () => PremixScreen,
  Sag: () => SagScreen,
  Checklist: () => ChecklistScreen,
  ChecklistForm: () => ChecklistFormScreen,
};
