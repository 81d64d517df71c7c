import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import {format} from 'date-fns/format';
import Moon from 'lucide-react-native/icons/moon';
import Plane from 'lucide-react-native/icons/plane';
import Power from 'lucide-react-native/icons/power';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import type {LocationPermission} from '../../../src/device/location';
import {useObservable} from '../../../src/store/useObservable';
import {INITIAL_FREE_BYTES} from '../../devices/createSimulator';
import type {PhoneHandle} from '../phoneHandle';
import {PanelButton, RadioRow, Section, SelectRow} from './controls';
import {usePhoneTime} from './usePhoneTime';

const PERMISSION_OPTIONS: {value: LocationPermission; label: string}[] = [
  {value: 'always', label: 'Always allowed'},
  {value: 'whileUsing', label: 'While using the app'},
  {value: 'approximate', label: 'Approximate only'},
  {value: 'denied', label: 'Denied'},
  {value: 'undetermined', label: 'Not asked yet'},
];
const FREE_SPACE_OPTIONS = [
  {value: INITIAL_FREE_BYTES, label: '8 GB'},
  {value: 40 * 1024 ** 2, label: '40 MB'},
  {value: 0, label: 'None'},
];
const DATE_STEPS = [
  {label: '+ Day', dayCount: 1},
  {label: '+ Week', dayCount: 7},
  {label: '+ Month', dayCount: 30},
];

export interface PhoneSectionProps {
  phone: PhoneHandle;
  isRotated: boolean;
  onRotate: () => void;
  onRestart: () => void;
}

export function PhoneSection({
  phone,
  isRotated,
  onRotate,
  onRestart,
}: PhoneSectionProps): ReactElement {
  const {simulator} = phone;
  const isOnline = useObservable(simulator.isOnline);
  const isForeground = useObservable(simulator.isForeground);
  const orientationLock = useObservable(simulator.orientationLock);
  const permission = useObservable(simulator.gps.permission);
  const freeBytes = useObservable(simulator.freeBytes);
  const time = usePhoneTime(simulator.clock);

  return (
    <Section title="Phone" icon={Smartphone}>
      <div className="buttons">
        <PanelButton
          label="Rotate"
          icon={RotateCwSquare}
          isPressed={isRotated}
          onClick={onRotate}
        />
        <PanelButton
          label="Offline"
          icon={Plane}
          isPressed={!isOnline}
          onClick={() => simulator.isOnline.setValue(!isOnline)}
        />
        <PanelButton
          label="Background"
          icon={Moon}
          isPressed={!isForeground}
          onClick={() => simulator.isForeground.setValue(!isForeground)}
        />
        <PanelButton label="Restart app" icon={Power} onClick={onRestart} />
      </div>
      {orientationLock && (
        <p className="hint">The app has locked the screen to {orientationLock}.</p>
      )}
      <SelectRow
        label="Location"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={simulator.gps.permission.setValue}
      />
      <RadioRow
        label="Free space"
        options={FREE_SPACE_OPTIONS}
        value={freeBytes}
        onChange={simulator.freeBytes.setValue}
      />
      <div role="group" aria-label="Date" className="field">
        <time>{format(time, 'EEE d MMM')}</time>
        <div className="buttons row">
          {DATE_STEPS.map(({label, dayCount}) => (
            <PanelButton
              key={label}
              label={label}
              onClick={() => phone.advanceClock(dayCount * MS_PER_DAY)}
            />
          ))}
        </div>
      </div>
    </Section>
  );
}
