import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useObservable} from '../../../src/store/useObservable';
import type {Simulator} from '../../devices/createSimulator';
import type {SimulatedNotification} from '../../devices/notifications';
import {Section} from './controls';

export function NotificationSection({simulator}: {simulator: Simulator}): ReactElement {
  const {delivered, pressNotification} = simulator.notifications;
  const notifications = useObservable(delivered);

  function openNotification(pressed: SimulatedNotification): void {
    delivered.setValue(notifications.filter(notification => notification !== pressed));
    simulator.isForeground.setValue(true);
    pressNotification(pressed.planId);
  }

  const items = notifications.map((notification, index) => (
    <li key={index}>
      <button type="button" className="item" onClick={() => openNotification(notification)}>
        <div>
          <strong>{notification.title}</strong>
          <p className="hint">{notification.body}</p>
        </div>
        <ChevronRight size={16} />
      </button>
    </li>
  ));
  return (
    <Section title="Notifications" icon={Bell}>
      {items.length === 0 && (
        <p className="hint">
          Log hours or move the date on until a job falls due, and its reminder shows here.
        </p>
      )}
      <ul>{items.reverse()}</ul>
    </Section>
  );
}
