import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {useFormatter} from '../../account/useSettings';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Sheet} from '../../components/feedback/Sheet';
import {Figure} from '../../components/Figure';
import {Row} from '../../components/layout/Row';
import {Text} from '../../components/Text';
import {useObservable} from '../../store/useObservable';
import {BatteryNotice} from './BatteryNotice';
import {useFinishRide} from './useFinishRide';

/**
 * Offers to resume or finish a ride that was recording when the app was killed. Closing it pauses
 * the ride.
 */
export function RecoveryPrompt(): ReactElement {
  const navigation = useNavigation();
  const {recorder} = useAccount();
  const formatter = useFormatter();
  const finishRide = useFinishRide();
  const isInterrupted = useObservable(recorder.ride)?.status === 'interrupted';
  // Recovery happens before the first render, and the figures must outlast the closing animation.
  const [{totals, elapsedSec}] = useState(recorder.progress.getSnapshot);

  function resumeRide(): void {
    recorder.resumeRide();
    navigation.navigate('Recording');
  }

  return (
    <Sheet
      title="Your ride is safe"
      isVisible={isInterrupted || finishRide.isRunning}
      onClose={() => isInterrupted && recorder.pauseRide()}
      footer={
        <Row>
          <Button
            label="Resume ride"
            isLarge
            isDisabled={finishRide.isRunning}
            onPress={resumeRide}
            style={styles.button}
          />
          <Button
            label="Finish ride"
            variant="outline"
            isLarge
            isBusy={finishRide.isRunning}
            onPress={finishRide.run}
            style={styles.button}
          />
        </Row>
      }>
      <Text color="muted">
        Roostline closed while you were recording. Everything up to then was kept.
      </Text>
      <Card style={styles.figures}>
        <Figure label="Distance" {...formatter.formatQuantity('distanceM', totals.distanceM)} />
        <Figure label="Moving" value={formatter.formatStopwatch(totals.movingSec)} />
        <Figure label="Elapsed" value={formatter.formatStopwatch(elapsedSec)} />
      </Card>
      <BatteryNotice />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', justifyContent: 'space-between'},
  button: {flex: 1},
});
