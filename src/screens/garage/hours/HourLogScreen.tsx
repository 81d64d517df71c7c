import Gauge from 'lucide-react-native/icons/gauge';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {type ReactElement, useState} from 'react';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/feedback/ConfirmDialog';
import {DeletedRecordScreen} from '../../../components/feedback/DeletedRecordScreen';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {useBikeSummary} from '../../../garage/hooks';
import {voidReading} from '../../../garage/readings';
import type {ScreenProps} from '../../../navigation/params';
import {useAppDispatch} from '../../../store/hooks';
import {OverviewList} from '../shared/OverviewList';
import {LedgerEntryRow} from './LedgerEntryRow';
import {MonthlyHoursCard} from './MonthlyHoursCard';

export function HourLogScreen({route, navigation}: ScreenProps<'HourLog'>): ReactElement {
  const {bikeId} = route.params;
  const dispatch = useAppDispatch();
  const summary = useBikeSummary(bikeId);
  const [readingIdToUndo, setReadingIdToUndo] = useState<string>();
  if (!summary) {
    return <DeletedRecordScreen noun="bike" />;
  }
  const entries = [...summary.ledger.entries].reverse();

  function undoReading(): void {
    if (readingIdToUndo) {
      dispatch(voidReading(readingIdToUndo));
    }
    setReadingIdToUndo(undefined);
  }

  return (
    <Screen header={<ScreenHeader title="Hour log" />} isScrollable={false}>
      <OverviewList
        overview={
          <>
            <MonthlyHoursCard summary={summary} />
            <Button
              variant="outline"
              icon={Gauge}
              label="Correct meter"
              onPress={() => navigation.navigate('CorrectMeter', {bikeId})}
            />
          </>
        }
        data={entries}
        renderItem={({item, index}) => (
          <LedgerEntryRow
            bikeId={bikeId}
            entry={item}
            previousEntry={entries[index + 1]}
            onUndo={() => setReadingIdToUndo(item.id)}
          />
        )}
      />
      <ConfirmDialog
        isVisible={readingIdToUndo !== undefined}
        icon={Undo2}
        title="Undo this reading?"
        message="The hours, and what is due, are worked out again without it."
        confirmLabel="Undo reading"
        onConfirm={undoReading}
        onCancel={() => setReadingIdToUndo(undefined)}
      />
    </Screen>
  );
}
