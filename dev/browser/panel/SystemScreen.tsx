import {format} from 'date-fns/format';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Navigation from 'lucide-react-native/icons/navigation';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import type {ReactElement} from 'react';
import {useObservable} from '../../../src/store/useObservable';
import type {Simulator} from '../../devices/createSimulator';
import {usePhoneTime} from './usePhoneTime';

/**
 * What the phone's system draws: the status bar, and the lock screen while the app is in the
 * background.
 */
export function SystemScreen({simulator}: {simulator: Simulator}): ReactElement {
  const isOnline = useObservable(simulator.isOnline);
  const isForeground = useObservable(simulator.isForeground);
  const isServiceRunning = useObservable(simulator.gps.isServiceRunning);
  const time = usePhoneTime(simulator.clock);
  return (
    <>
      {!isForeground && (
        <button
          type="button"
          className="lock-screen"
          onClick={() => simulator.isForeground.setValue(true)}>
          <span>{format(time, 'EEEE d MMMM')}</span>
          <time>{format(time, 'HH:mm')}</time>
          {isServiceRunning && (
            <span className="item">
              <CircleDot size={18} />
              Roostline is recording your ride
            </span>
          )}
          <span className="hint">Click to return to the app</span>
        </button>
      )}
      <div aria-hidden className="status-bar">
        <time>{format(time, 'HH:mm')}</time>
        {isServiceRunning && <Navigation size={15} />}
        {isOnline ? <Signal size={17} /> : <Plane size={17} />}
        <BatteryFull size={22} />
      </div>
    </>
  );
}
