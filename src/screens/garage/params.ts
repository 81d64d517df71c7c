export type GarageParams = {};
