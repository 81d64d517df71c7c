import type {AccountContext, AccountService} from '../account/accountContext';

export type Reminders = AccountService;

export function startReminders(_account: AccountContext): Reminders {
  return {stop: async () => undefined};
}
