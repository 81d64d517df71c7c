import {useNavigation} from '@react-navigation/native';
import Motorbike from 'lucide-react-native/icons/motorbike';
import type {ReactElement} from 'react';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {CardHeading} from './CardHeading';

export function NoBikeCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <CardHeading
        icon={Motorbike}
        title="Your bike"
        action={{
          label: 'Add',
          accessibilityLabel: 'Add a bike',
          onPress: () => navigation.navigate('BikeForm', {}),
        }}
      />
      <Text color="muted">
        Add a bike to keep its hours, pressures, oils, clickers and torques one tap away.
      </Text>
    </Card>
  );
}
