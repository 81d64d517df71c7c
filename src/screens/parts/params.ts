export type PartsParams = {};
