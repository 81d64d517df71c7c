import type {ScreenTable} from '../../navigation/params';
import type {GarageParams} from './params';

export const garageScreens: ScreenTable<GarageParams> = {};
