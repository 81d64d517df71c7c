import {buildSettings} from '../../src/device/native/buildSettings';
import {registerApp} from '../../src/device/native/registerApp';
import {createNotifeeGateway} from './notifeeGateway';

/** The API of `npm run dev`. Android reaches it through `adb reverse`. */
const DEV_API_URL = 'http://127.0.0.1:4101';

registerApp({apiUrl: buildSettings.apiUrl ?? DEV_API_URL, pushGateway: createNotifeeGateway()});
