import {useNavigation} from '@react-navigation/native';
import {joinDetails} from '@roostline/core/text/joinDetails';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSettings} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {useIsLandscape} from '../../../components/hooks/useIsLandscape';
import {Columns} from '../../../components/layout/Columns';
import {Divider} from '../../../components/layout/Divider';
import {Text} from '../../../components/Text';
import {usePhoneNumber, useRiderRecord} from '../../../pitCard/hooks';
import {colors} from '../../../theme';
import {CardHeading} from './CardHeading';
import {EmergencyActions} from './EmergencyActions';
import {type Fact, FactGrid, hasValue} from './FactGrid';

export function EmergencyCard(): ReactElement {
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const {displayName, emergencyContact} = useSettings();
  const {id: healthNotesId, record: healthNotes} = useRiderRecord('healthNotes');
  const raceNumber = useRiderRecord('racePapers').record?.raceNumber;
  const phoneNumber = usePhoneNumber(emergencyContact ?? '');
  const facts: Fact[] = [
    {label: joinDetails('Rider', raceNumber?.replace(/^#?/, '#')), value: displayName},
    {label: 'Blood group', value: healthNotes?.bloodGroup},
    {label: 'Allergies', value: healthNotes?.allergies},
    {label: 'Medication', value: healthNotes?.medication},
    {label: 'Conditions', value: healthNotes?.conditions},
    {label: 'Insurer', value: healthNotes?.insurer},
    {label: 'Emergency contact', value: emergencyContact, isFullWidth: true},
  ];
  const isEmpty = !facts.some(hasValue);
  return (
    <Card style={styles.card}>
      <Columns>
        <>
          <CardHeading icon={HeartPulse} title="In an emergency" color="danger" />
          <FactGrid facts={facts} />
          {isEmpty && (
            <Text color="muted">
              Add who to call and what a medic should know. It is all optional, and it opens with no
              signal.
            </Text>
          )}
          {!phoneNumber && (
            <Button
              variant={isEmpty ? 'primary' : 'pill'}
              icon={Plus}
              label={isEmpty ? 'Add your details' : 'Add a number to call'}
              onPress={() => navigation.navigate('EmergencyForm')}
            />
          )}
        </>
        <>
          {!isLandscape && <Divider />}
          <EmergencyActions riderName={displayName} phoneNumber={phoneNumber} />
          <Text variant="caption" color="muted">
            This is not crash detection. Also set up the medical ID on your phone’s lock screen.
          </Text>
          <SyncMarker recordId={healthNotesId} />
        </>
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({card: {borderWidth: 1, borderColor: colors.danger}});
