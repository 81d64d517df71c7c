import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {MapPin} from '../../../components/map/MapPin';
import type {NumberedEvent} from '../../../rides/rideFocus';

export function EventPin({event}: {event: NumberedEvent}): ReactElement {
  return event.kind === 'stop' ? (
    <MapPin text={String(event.number)} />
  ) : (
    <MapPin icon={Undo2} backgroundColor="accent" />
  );
}
