import type {ScreenTable} from '../../navigation/params';
import type {RecordingParams} from './params';
import {RecordingScreen} from './RecordingScreen';

export const recordingScreens: ScreenTable<RecordingParams> = {Recording: () => RecordingScreen};
