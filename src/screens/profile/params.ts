export type ProfileParams = {
  ProfileForm: undefined;
  SyncStatus: undefined;
  Export: undefined;
  Privacy: undefined;
  About: undefined;
  DeleteAccount: undefined;
};
