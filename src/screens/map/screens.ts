import type {ScreenTable} from '../../navigation/params';
import type {MapParams} from './params';

export const mapScreens: ScreenTable<MapParams> = {};
