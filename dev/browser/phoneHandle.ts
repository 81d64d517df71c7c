import type {Session} from '../../src/account/createSession';
import type {Simulator} from '../devices/createSimulator';

/** What the preview's panel and the browser tests reach through `window.phone`. */
export interface PhoneHandle {
  simulator: Simulator;
  session: Session;
  /** Signs in with a real code from the local inbox. */
  signIn(email: string): Promise<void>;
  /**
   * Moves the clock of both the app and the server, as if the app had been in the background
   * meanwhile.
   */
  advanceClock(durationMs: number): Promise<void>;
  openFileWithApp(file: File): Promise<void>;
}

declare global {
  interface Window {
    phone: Promise<PhoneHandle>;
  }
}
