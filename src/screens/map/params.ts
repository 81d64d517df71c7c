export type MapParams = {};
