import type {ScreenTable} from '../../navigation/params';
import type {ProfileParams} from './params';

export const profileScreens: ScreenTable<ProfileParams> = {};
