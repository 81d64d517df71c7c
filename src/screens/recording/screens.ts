import type {ScreenTable} from '../../navigation/params';
import type {RecordingParams} from './params';

export const recordingScreens: ScreenTable<RecordingParams> = {};
