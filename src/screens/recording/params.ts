export type RecordingParams = {Recording: undefined};
