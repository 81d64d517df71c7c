import type {ScreenTable} from '../../navigation/params';
import {RideDetailScreen} from './detail/RideDetailScreen';
import type {RidesParams} from './params';

export const ridesScreens: ScreenTable<RidesParams> = {RideDetail: RideDetailScreen};
