import {getShortBikeName} from '@roostline/core/garage/bikeName';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {DeletedRecordScreen} from '../../../components/feedback/DeletedRecordScreen';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useIsLandscape} from '../../../components/hooks/useIsLandscape';
import {Row} from '../../../components/layout/Row';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import type {ScreenProps} from '../../../navigation/params';
import {selectSetups} from '../../../pitCard/selectors';
import {useAppSelector, useRecord} from '../../../store/hooks';
import {SetupCard} from './SetupCard';

export function SetupsScreen({navigation, route}: ScreenProps<'Setups'>): ReactElement {
  const {bikeId} = route.params;
  const bike = useRecord('bikes', bikeId);
  const setups = useAppSelector(state => selectSetups(state, bikeId));
  const cardStyle = useIsLandscape() ? styles.halfCard : styles.fullCard;
  if (!bike) {
    return <DeletedRecordScreen noun="bike" />;
  }
  const footer = (
    <Row>
      {setups.length > 1 && (
        <Button
          label="Compare"
          variant="outline"
          onPress={() => navigation.navigate('CompareSetups', {bikeId})}
          style={styles.button}
        />
      )}
      <Button
        label="New setup"
        icon={Plus}
        onPress={() => navigation.navigate('SetupForm', {bikeId})}
        style={styles.button}
      />
    </Row>
  );
  return (
    <Screen header={<ScreenHeader title={`${getShortBikeName(bike)} setups`} />} footer={footer}>
      {setups.length === 0 ? (
        <EmptyState
          icon={SlidersHorizontal}
          title="No setups yet"
          message="Save one for each kind of ground, such as “Sand” or “Wet roots”. Every ride remembers the setup it was ridden on."
        />
      ) : (
        <Row gap="md" isWrapping style={styles.cards}>
          {setups.map(setup => (
            <SetupCard key={setup.id} setup={setup} style={cardStyle} />
          ))}
        </Row>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
  cards: {alignItems: 'stretch', justifyContent: 'space-between'},
  fullCard: {width: '100%'},
  halfCard: {width: '48.8%'},
});
