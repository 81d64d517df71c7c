import type {ScreenTable} from '../../navigation/params';
import {AboutScreen} from './AboutScreen';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {ExportScreen} from './ExportScreen';
import type {ProfileParams} from './params';
import {PrivacyScreen} from './PrivacyScreen';
import {ProfileFormScreen} from './ProfileFormScreen';
import {SyncStatusScreen} from './SyncStatusScreen';

export const profileScreens: ScreenTable<ProfileParams> = {
  ProfileForm: () => ProfileFormScreen,
  SyncStatus: () => SyncStatusScreen,
  Export: () => ExportScreen,
  Privacy: () => PrivacyScreen,
  About: () => AboutScreen,
  DeleteAccount: () => DeleteAccountScreen,
};
