import {useNavigation} from '@react-navigation/native';
import {getBikeName} from '@roostline/core/garage/bikeName';
import type {Bike} from '@roostline/core/records/garage';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {Sheet} from '../../../components/feedback/Sheet';
import {ListRow, type ListRowProps} from '../../../components/ListRow';

export interface EditMenuSheetProps {
  bike?: Bike;
  isVisible: boolean;
  onClose: () => void;
}

export function EditMenuSheet({bike, isVisible, onClose}: EditMenuSheetProps): ReactElement {
  const {navigate} = useNavigation();
  const rows: ListRowProps[] = [
    {
      icon: HeartPulse,
      label: 'Emergency details',
      description: 'Contact, blood group, allergies',
      onPress: () => navigate('EmergencyForm'),
    },
    {
      icon: Flag,
      label: 'Race sign-on',
      description: 'Number, licence, insurance',
      onPress: () => navigate('RacePapersForm'),
    },
  ];
  if (bike) {
    rows.push(
      {
        icon: Wrench,
        label: 'Bike details',
        description: `${getBikeName(bike)}: oils, fuel, torques`,
        onPress: () => navigate('BikeSpecForm', {bikeId: bike.id}),
      },
      {
        icon: SlidersHorizontal,
        label: 'Setups',
        description: `${getBikeName(bike)}: clickers, sag, gearing`,
        onPress: () => navigate('Setups', {bikeId: bike.id}),
      },
    );
  }
  return (
    <Sheet title="Edit Pit card" isVisible={isVisible} onClose={onClose}>
      {rows.map(row => (
        <ListRow
          key={row.label}
          {...row}
          onPress={() => {
            onClose();
            row.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
