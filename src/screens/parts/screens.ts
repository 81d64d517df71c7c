import type {ScreenTable} from '../../navigation/params';
import type {PartsParams} from './params';

export const partsScreens: ScreenTable<PartsParams> = {};
