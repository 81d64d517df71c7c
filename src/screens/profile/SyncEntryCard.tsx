import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SyncMarker} from '../../components/feedback/SyncMarker';
import {FieldRow} from '../../components/forms/FieldRow';
import {Text} from '../../components/Text';
import {describeEntry} from '../../profile/describeEntry';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {entryRetried} from '../../store/records/actions';
import type {QueueEntry} from '../../store/records/state';

export interface SyncEntryCardProps {
  entry: QueueEntry;
  onDiscard: (entry: QueueEntry) => void;
}

export function SyncEntryCard({entry, onDiscard}: SyncEntryCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const {title, detail} = useAppSelector(state => describeEntry(state, entry), shallowEqual);
  return (
    <Card>
      <View accessible>
        <Text variant="subheading">{title}</Text>
        <Text color="muted">{detail}</Text>
        <SyncMarker recordId={entry.id} />
      </View>
      {entry.error !== undefined && (
        <FieldRow>
          <Button
            variant="pill"
            icon={RotateCcw}
            label="Retry"
            accessibilityLabel={`Retry ${title}`}
            onPress={() => dispatch(entryRetried(entry.id))}
          />
          <Button
            variant="pill"
            icon={Trash}
            label="Discard"
            accessibilityLabel={`Discard ${title}`}
            onPress={() => onDiscard(entry)}
          />
        </FieldRow>
      )}
    </Card>
  );
}
