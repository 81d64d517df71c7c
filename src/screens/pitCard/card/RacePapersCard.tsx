import {useNavigation} from '@react-navigation/native';
import type {CalendarDate} from '@roostline/core/calendar/calendarDate';
import {type ExpiryWarning, listExpiryWarnings} from '@roostline/core/pitCard/expiry';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/feedback/Notice';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {useToday} from '../../../components/hooks/useClock';
import {Text} from '../../../components/Text';
import {useRiderRecord} from '../../../pitCard/hooks';
import type {Tone} from '../../../theme';
import {CardHeading} from './CardHeading';
import {type Fact, FactGrid, hasValue} from './FactGrid';

function getWarningTone({isExpired}: ExpiryWarning): Tone {
  return isExpired ? 'danger' : 'warning';
}

function useExpiryWarnings(): ExpiryWarning[] {
  return listExpiryWarnings(useRiderRecord('racePapers').record, useToday());
}

export function ExpiryNotices(): ReactElement[] {
  const navigation = useNavigation();
  return useExpiryWarnings().map(warning => (
    <Notice
      key={warning.paper}
      tone={getWarningTone(warning)}
      message={warning.message}
      action={{label: 'Update', onPress: () => navigation.navigate('RacePapersForm')}}
    />
  ));
}

export function RacePapersCard(): ReactElement {
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const {id, record: papers} = useRiderRecord('racePapers');
  const warnings = useExpiryWarnings();

  function createExpiryFact(paper: ExpiryWarning['paper'], date: CalendarDate | undefined): Fact {
    const warning = warnings.find(candidate => candidate.paper === paper);
    return {
      label: `${paper} ${warning?.isExpired ? 'expired' : 'expires'}`,
      value: date && formatDate(date),
      color: warning && getWarningTone(warning),
    };
  }
  const entryFacts: Fact[] = [
    {label: 'Race number', value: papers?.raceNumber},
    {label: 'Class', value: papers?.raceClass},
    {label: 'Club', value: papers?.club},
    {label: 'Transponder', value: papers?.transponder, isCopyable: true},
  ];
  const licenceFacts: Fact[] = [
    {label: 'Licence', value: papers?.licence, isCopyable: true},
    createExpiryFact('Licence', papers?.licenceExpiry),
  ];
  const insuranceFacts: Fact[] = [
    {label: 'Insurance', value: papers?.insurance, isCopyable: true},
    createExpiryFact('Insurance', papers?.insuranceExpiry),
  ];
  const isEmpty = ![...entryFacts, ...licenceFacts, ...insuranceFacts].some(hasValue);
  const actionLabel = isEmpty ? 'Add' : 'Edit';
  return (
    <Card>
      <CardHeading
        icon={Flag}
        title="Race sign-on"
        action={{
          label: actionLabel,
          accessibilityLabel: `${actionLabel} race sign-on`,
          onPress: () => navigation.navigate('RacePapersForm'),
        }}
      />
      {isEmpty && (
        <Text color="muted">
          Keep your number, transponder, licence and insurance ready for the sign-on desk.
        </Text>
      )}
      <FactGrid facts={entryFacts} />
      <FactGrid facts={licenceFacts} />
      <FactGrid facts={insuranceFacts} />
      <SyncMarker recordId={id} />
    </Card>
  );
}
