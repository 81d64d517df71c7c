import type {RideAnalysis} from '@roostline/core/rides/analysis';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type {ReactElement} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {IconButton} from '../../../components/IconButton';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {
  type TrimEdge,
  type TrimRange,
  findAdjacentStopIndex,
  findNudgeIndex,
} from '../../../rides/trimRide';

interface EdgeControlsProps {
  analysis: RideAnalysis;
  range: TrimRange;
  edge: TrimEdge;
  onMove: (index: number) => void;
}

/** Buttons that place an edge more exactly than a gloved finger can, around what the trim keeps. */
export function EdgeControls({analysis, range, edge, onMove}: EdgeControlsProps): ReactElement {
  const {formatQuantity, formatStopwatch} = useFormatter();
  const {samples} = analysis;
  const measureKept = (field: 'distanceM' | 'totalSec'): number =>
    samples[range.end]![field] - samples[range.start]![field];
  const nudgeEdge = (direction: 1 | -1): void =>
    onMove(findNudgeIndex(samples, range[edge], direction));
  const jumpToStop = (direction: 1 | -1): void =>
    onMove(findAdjacentStopIndex(analysis, range, edge, direction));

  return (
    <Row gap="xs">
      <IconButton icon={SkipBack} label="Previous stop" onPress={() => jumpToStop(-1)} />
      <IconButton icon={Minus} label="10 seconds earlier" onPress={() => nudgeEdge(-1)} />
      <Fill>
        <Text variant="subheading" align="center">
          {formatQuantity('distanceM', measureKept('distanceM')).text}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {formatStopwatch(measureKept('totalSec'))} kept
        </Text>
      </Fill>
      <IconButton icon={Plus} label="10 seconds later" onPress={() => nudgeEdge(1)} />
      <IconButton icon={SkipForward} label="Next stop" onPress={() => jumpToStop(1)} />
    </Row>
  );
}
