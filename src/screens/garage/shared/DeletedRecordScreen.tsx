import {useNavigation} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';

/** Replaces a screen whose record was deleted while it was open. */
export function DeletedRecordScreen({noun}: {noun: string}): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Garage" />}>
      <EmptyState
        icon={SearchX}
        title={`This ${noun} was deleted`}
        message="It is no longer in your garage.">
        <Button
          label="Back to Garage"
          onPress={() => navigation.navigate('Tabs', {screen: 'Garage'}, {pop: true})}
        />
      </EmptyState>
    </Screen>
  );
}
