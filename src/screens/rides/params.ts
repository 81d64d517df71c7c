export type RidesParams = {};
