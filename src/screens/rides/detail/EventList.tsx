import type {RideEvent} from '@roostline/core/records/rides';
import {type ReactElement, memo} from 'react';
import {Notice} from '../../../components/feedback/Notice';
import {EventRow} from '../events/EventRow';
import {type EventSheetControl, useEventSheet} from '../events/useEventSheet';
import type {RideView} from '../track/useRideView';
import {PagedList} from './PagedList';

const EMPTY_MESSAGES = {
  stop: 'No stops. A halt of a minute or more would show here.',
  turnaround: 'No turnarounds. Going back the way you came would show here.',
};

interface EventListProps {
  view: RideView;
  kind: RideEvent['kind'];
}

const EventRows = memo(function EventRowsView({
  view,
  kind,
  onEdit,
}: EventListProps & {onEdit: EventSheetControl['openSheet']}): ReactElement {
  const events = view.events.filter(event => event.kind === kind);
  const focusIndex = events.findIndex(event => event.id === view.focus?.id);
  if (events.length === 0) {
    return <Notice tone="muted" message={EMPTY_MESSAGES[kind]} />;
  }
  return (
    <PagedList
      items={events}
      focusIndex={focusIndex}
      renderItem={(event, index) => (
        <EventRow
          key={event.id}
          view={view}
          event={event}
          onPress={() => (index === focusIndex ? view.setFocus(undefined) : view.focusEvent(event))}
          onEdit={() => onEdit(event)}
        />
      )}
    />
  );
});

export function EventList(props: EventListProps): ReactElement {
  const {sheet, openSheet} = useEventSheet();
  return (
    <>
      <EventRows {...props} onEdit={openSheet} />
      {sheet}
    </>
  );
}
