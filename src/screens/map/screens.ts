import type {ScreenTable} from '../../navigation/params';
import type {MapParams} from './params';
import {RouteDetailScreen} from './RouteDetailScreen';

export const mapScreens: ScreenTable<MapParams> = {RouteDetail: RouteDetailScreen};
