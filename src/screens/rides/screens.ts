import type {ScreenTable} from '../../navigation/params';
import {RideDetailScreen} from './detail/RideDetailScreen';
import {GpxImportScreen} from './import/GpxImportScreen';
import type {RidesParams} from './params';
import {RideFormScreen} from './RideFormScreen';
import {RideMapScreen} from './RideMapScreen';
import {RideTrimScreen} from './trim/RideTrimScreen';

export const ridesScreens: ScreenTable<RidesParams> = {
  RideDetail: () => RideDetailScreen,
  RideMap: () => RideMapScreen,
  RideTrim: () => RideTrimScreen,
  RideForm: () => RideFormScreen,
  GpxImport: () => GpxImportScreen,
};
