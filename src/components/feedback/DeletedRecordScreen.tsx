import {useNavigation} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {Button} from '../Button';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {EmptyState} from './EmptyState';

const LIST_NAMES = {Garage: 'garage', Map: 'saved routes', Rides: 'riding log'};

export interface DeletedRecordScreenProps {
  noun: string;
  /** The tab that listed the record. */
  tab?: keyof typeof LIST_NAMES;
}

/** Replaces a screen whose record was deleted while it was open. */
export function DeletedRecordScreen({
  noun,
  tab = 'Garage',
}: DeletedRecordScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={tab} />}>
      <EmptyState
        icon={SearchX}
        title={`This ${noun} was deleted`}
        message={`It is no longer in your ${LIST_NAMES[tab]}.`}>
        <Button
          label={`Back to ${tab}`}
          onPress={() => navigation.navigate('Tabs', {screen: tab}, {pop: true})}
        />
      </EmptyState>
    </Screen>
  );
}
