import type {ScreenTable} from '../../navigation/params';
import type {PitCardParams} from './params';
import {PitCardScreen} from './PitCardScreen';

export const pitCardScreens: ScreenTable<PitCardParams> = {PitCard: PitCardScreen};
