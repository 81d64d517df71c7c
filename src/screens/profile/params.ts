export type ProfileParams = {};
