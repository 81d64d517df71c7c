import type {Unsubscribe} from './subscription';

export type ReminderKind = 'dueSoon' | 'overdue';

export interface ReminderContent {
  title: string;
  body: string;
  /** Epoch milliseconds. Undefined or past displays the notification at once. */
  fireAt?: number;
}

export interface PushGateway {
  /** Requests notification permission. */
  register(): Promise<void>;
  /** Replaces any notification with the same `planId` and `kind`. */
  schedule(planId: string, kind: ReminderKind, content: ReminderContent): Promise<void>;
  /** Cancels the plan's notifications that have not fired yet. */
  cancel(planId: string): Promise<void>;
  /** Reports presses on a notification, including the one that launched the app. */
  subscribeToPresses(listener: (planId: string) => void): Unsubscribe;
}
