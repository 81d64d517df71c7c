import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {type ReactElement, useState} from 'react';
import {ConfirmDialog} from '../../components/feedback/ConfirmDialog';
import {CardList} from '../../components/layout/CardList';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {describeDiscardEffect} from '../../profile/describeEntry';
import {selectUnsyncedEntries} from '../../profile/unsyncedEntries';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {entryDiscarded} from '../../store/records/actions';
import type {QueueEntry} from '../../store/records/state';
import {SyncEntryCard} from './SyncEntryCard';
import {SyncSummaryCard} from './SyncSummaryCard';
import {type Topic, TopicList} from './TopicList';

const SYNC_TOPICS: Topic[] = [
  {
    icon: CloudOff,
    title: 'No signal needed',
    text: 'Rides, hours and services are saved on this phone first. They wait here, and sync by themselves.',
  },
  {
    icon: Smartphone,
    title: 'More than one phone',
    text: 'Sign in with the same e-mail. If two phones change the same thing, the newest change wins.',
  },
];

export function SyncStatusScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectUnsyncedEntries);
  // The entry outlives `isConfirming`, so the dialog keeps its text while it closes.
  const [entryToDiscard, setEntryToDiscard] = useState<QueueEntry>();
  const [isConfirming, setIsConfirming] = useState(false);
  const failedFirst = [
    ...entries.filter(entry => entry.error),
    ...entries.filter(entry => !entry.error),
  ];

  function confirmDiscard(entry: QueueEntry): void {
    setEntryToDiscard(entry);
    setIsConfirming(true);
  }

  return (
    <Screen header={<ScreenHeader title="Sync" />} isScrollable={false}>
      <CardList
        data={failedFirst}
        keyExtractor={entry => entry.id}
        renderItem={({item}) => <SyncEntryCard entry={item} onDiscard={confirmDiscard} />}
        ListHeaderComponent={SyncSummaryCard}
        ListEmptyComponent={<TopicList topics={SYNC_TOPICS} />}
      />
      {entryToDiscard && (
        <ConfirmDialog
          isVisible={isConfirming}
          title="Discard this change?"
          message={describeDiscardEffect(entryToDiscard)}
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            dispatch(entryDiscarded(entryToDiscard.id));
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
