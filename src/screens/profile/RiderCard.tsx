import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {useSettings} from '../../account/useSettings';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SyncMarker} from '../../components/feedback/SyncMarker';
import {Fill, Row} from '../../components/layout/Row';
import {Text} from '../../components/Text';
import {useRiderRecord} from '../../pitCard/hooks';
import {colors, radii, spacing} from '../../theme';
import {FactGrid} from '../pitCard/card/FactGrid';

export function RiderCard(): ReactElement {
  const navigation = useNavigation();
  const {email} = useAccount().user;
  const {id, displayName, emergencyContact} = useSettings();
  const raceNumber = useRiderRecord('racePapers').record?.raceNumber;
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <View style={styles.numberPlate}>
          {raceNumber ? (
            <Text variant="figure" color="onAccent">
              {raceNumber}
            </Text>
          ) : (
            <UserRound size={30} color={colors.onAccent} />
          )}
        </View>
        <Fill>
          <Text variant="heading">{displayName || 'Rider'}</Text>
          <Text variant="caption" color="muted">
            {email}
          </Text>
          <SyncMarker recordId={id} />
        </Fill>
      </Row>
      <FactGrid
        facts={[
          {label: 'Emergency contact', value: emergencyContact ?? 'Not set yet', isFullWidth: true},
        ]}
      />
      <Button
        label="Edit details"
        icon={Pencil}
        onPress={() => navigation.navigate('ProfileForm')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  numberPlate: {
    minWidth: 64,
    height: 60,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderBottomLeftRadius: 24,
    borderBottomRightRadius: 24,
    backgroundColor: colors.text,
  },
});
