import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Fill} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {colors, spacing} from '../../../theme';
import {PartPicture} from '../art/PartPicture';

export function TireMatcherBanner({bikeId}: {bikeId: string | undefined}): ReactElement {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('TireMatcher', {bikeId})} style={styles.banner}>
      <PartPicture category="tires" terrain="soft" size={45} />
      <Fill>
        <Text variant="subheading" color="onAccent">
          Tire matcher
        </Text>
        <Text variant="caption" color="onAccent">
          The tread for your size and terrain
        </Text>
      </Fill>
      <ChevronRight size={22} color={colors.onAccent} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    backgroundColor: colors.accent,
  },
});
