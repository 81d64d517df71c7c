import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Pause from 'lucide-react-native/icons/pause';
import {useAccount} from '../../account/useAccount';
import {useFormatter} from '../../account/useSettings';
import {Badge} from '../../components/Badge';
import {Figure} from '../../components/Figure';
import {useIsLandscape} from '../../components/hooks/useIsLandscape';
import {Row} from '../../components/layout/Row';
import {useObservableWhileVisible} from '../../recording/usePosition';
import {spacing} from '../../theme';
import {useGpsQuality} from './useGpsQuality';

export function RideFigures({isRecording}: {isRecording: boolean}): ReactElement {
  const {recorder} = useAccount();
  const formatter = useFormatter();
  const isLandscape = useIsLandscape();
  const {totals, speedKph} = useObservableWhileVisible(recorder.progress);
  const {quality} = useGpsQuality();
  const speed = formatter.formatQuantity('speedKph', speedKph);
  const hasSpeed = isRecording && (quality === 'good' || quality === 'fair');
  const figures = [
    {label: 'Distance', ...formatter.formatQuantity('distanceM', totals.distanceM)},
    {label: 'Moving', value: formatter.formatStopwatch(totals.movingSec)},
    {label: 'Elapsed', value: formatter.formatStopwatch(recorder.getElapsedSec())},
  ];
  return (
    <View>
      <Row style={styles.spread}>
        <Figure variant="figureHuge" value={hasSpeed ? speed.value : '–'} unit={speed.unit} />
        {!isRecording && <Badge label="Paused" tone="warning" icon={Pause} />}
      </Row>
      <View style={[styles.grid, styles.spread]}>
        {figures.map(figure => (
          <Figure
            key={figure.label}
            variant="title"
            style={isLandscape && styles.half}
            {...figure}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spread: {justifyContent: 'space-between'},
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm},
  half: {width: '50%'},
});
