import {useNavigation} from '@react-navigation/native';
import Motorbike from 'lucide-react-native/icons/motorbike';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function DeletedBikeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Bike deleted" />}>
      <EmptyState
        icon={Motorbike}
        title="This bike is gone"
        message="It was deleted on another phone.">
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
