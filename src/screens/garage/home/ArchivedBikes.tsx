import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {selectArchivedBikes} from '../../../garage/selectors';
import {useAppSelector} from '../../../store/hooks';
import {colors, spacing} from '../../../theme';
import {BikeRow} from '../shared/BikeRow';

export function ArchivedBikes(): ReactElement | null {
  const navigation = useNavigation();
  const bikes = useAppSelector(selectArchivedBikes);
  if (bikes.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title="Archived" />
      {bikes.map(bike => (
        <Card
          key={bike.id}
          onPress={() => navigation.navigate('BikeDetail', {bikeId: bike.id, tab: 'history'})}>
          <BikeRow bike={bike} trailing={<ChevronRight size={20} color={colors.muted} />} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: spacing.md}});
