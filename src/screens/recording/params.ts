export type RecordingParams = {};
