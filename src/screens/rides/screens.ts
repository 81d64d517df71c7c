import type {ScreenTable} from '../../navigation/params';
import type {RidesParams} from './params';

export const ridesScreens: ScreenTable<RidesParams> = {};
