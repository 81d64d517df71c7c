import {buildSettings, requireHttpsUrl} from './src/device/native/buildSettings';
import {registerApp} from './src/device/native/registerApp';

// The release entry. Debug builds load dev/phone/index.ts instead.
registerApp({apiUrl: requireHttpsUrl(buildSettings.apiUrl)});
