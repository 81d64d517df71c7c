import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import {getBikeName} from '@roostline/core/garage/bikeName';
import {
  findReadingAfterRide,
  getRideHours,
  getRideReadingId,
} from '@roostline/core/garage/rideHours';
import type {Ride} from '@roostline/core/records/rides';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Timer from 'lucide-react-native/icons/timer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {type ReactElement, memo, useState} from 'react';
import {useAccount} from '../../../account/useAccount';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/feedback/ConfirmDialog';
import {Notice} from '../../../components/feedback/Notice';
import {showToast} from '../../../components/feedback/toast';
import {IconButton} from '../../../components/IconButton';
import {Fill, Row} from '../../../components/layout/Row';
import {useHourLedger} from '../../../garage/hooks';
import {voidReading} from '../../../garage/readings';
import {addRideHours, selectRideReading, setRideBike} from '../../../garage/rideReadings';
import {selectHourLedger, selectLastUsedBike} from '../../../garage/selectors';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {BikeChooserSheet} from './BikeChooserSheet';

/**
 * One row for the foot of Ride detail: adds the ride's hours once, and changes its bike. Renders
 * nothing without a bike.
 */
export const RideHoursPanel = memo(function RideHoursPanelView({
  ride,
}: {
  ride: Ride;
}): ReactElement | null {
  const {store} = useAccount();
  const dispatch = useAppDispatch();
  const {formatHours, formatDate} = useFormatter();
  const reading = useAppSelector(state => selectRideReading(state, ride.id));
  const lastUsedBike = useAppSelector(selectLastUsedBike);
  const ledger = useHourLedger(reading?.bikeId ?? ride.bikeId ?? lastUsedBike?.id);
  const [overlay, setOverlay] = useState<'chooser' | 'confirmation'>();
  if (!ledger) {
    return null;
  }
  const bikeId = ledger.bike.id;
  const bikeName = getBikeName(ledger.bike);
  const hours = reading?.addedHours ?? getRideHours(ride);
  const hoursText = formatHours(hours).text;
  const laterReading = findReadingAfterRide(ledger, ride);

  function undoHours(): void {
    setOverlay(undefined);
    dispatch(voidReading(getRideReadingId(ride.id)));
  }

  function addHours(): void {
    setOverlay(undefined);
    dispatch(addRideHours(ride.id, bikeId));
    showToast('Hour meter updated', {action: {label: 'Undo', onPress: undoHours}});
  }

  function changeBike(newBikeId: string): void {
    dispatch(setRideBike(ride.id, newBikeId));
    const newLedger = selectHourLedger(store.getState(), newBikeId);
    if (reading && newBikeId !== bikeId && newLedger && findReadingAfterRide(newLedger, ride)) {
      showToast('That bike’s meter was read after this ride, so its hours stay the same.', {
        tone: 'info',
      });
    }
  }

  return (
    <Row>
      <Fill>
        {reading && <Notice tone="ok" message={`${hoursText} added to ${bikeName}`} />}
        {!reading && hours === 0 && (
          <Notice tone="muted" message={`Too short to add hours to ${bikeName}`} />
        )}
        {!reading && hours > 0 && (
          <Button
            icon={Timer}
            label={`Add ${hoursText} to ${bikeName}`}
            onPress={laterReading ? () => setOverlay('confirmation') : addHours}
          />
        )}
      </Fill>
      <IconButton icon={ArrowLeftRight} label="Change bike" onPress={() => setOverlay('chooser')} />
      <BikeChooserSheet
        isVisible={overlay === 'chooser'}
        selectedBikeId={reading?.bikeId ?? ride.bikeId}
        onSelect={changeBike}
        onClose={() => setOverlay(undefined)}
        footer={
          reading && (
            <Button
              variant="outline"
              icon={Undo2}
              label={`Take ${hoursText} off the meter`}
              onPress={undoHours}
            />
          )
        }
      />
      {laterReading && (
        <ConfirmDialog
          isVisible={overlay === 'confirmation'}
          icon={Timer}
          title="Already on the meter?"
          message={`You read the meter on ${formatDate(toCalendarDate(laterReading.timeMs))}, after this ride ended, so that reading should already include it.`}
          confirmLabel={`Add ${hoursText} anyway`}
          onConfirm={addHours}
          onCancel={() => setOverlay(undefined)}
        />
      )}
    </Row>
  );
});
