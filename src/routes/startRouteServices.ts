import type {AccountContext, AccountService} from '../account/accountContext';
import type {Recorder} from '../recording/startRecorder';

export type RouteServices = AccountService;

export function startRouteServices(_account: AccountContext, _recorder: Recorder): RouteServices {
  return {stop: async () => undefined};
}
