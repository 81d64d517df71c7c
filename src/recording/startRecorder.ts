import type {AccountContext, AccountService} from '../account/accountContext';

export type Recorder = AccountService;

export async function startRecorder(_account: AccountContext): Promise<Recorder> {
  return {stop: async () => undefined};
}
