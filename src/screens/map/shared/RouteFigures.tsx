import type {Route} from '@roostline/core/records/routes';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Figure} from '../../../components/Figure';
import {Row} from '../../../components/layout/Row';
import {describeShape} from './routeText';

export function RouteFigures({
  distanceM,
  ascentM,
  isLoop,
}: Pick<Route, 'distanceM' | 'ascentM' | 'isLoop'>): ReactElement {
  const formatter = useFormatter();
  const ascent =
    ascentM === undefined ? {value: 'Unknown'} : formatter.formatQuantity('lengthM', ascentM);
  return (
    <Row isWrapping style={styles.row}>
      <Figure label="Distance" {...formatter.formatQuantity('distanceM', distanceM)} />
      <Figure label="Ascent" {...ascent} />
      <Figure label="Shape" value={describeShape(isLoop)} color={isLoop ? 'accent' : 'text'} />
    </Row>
  );
}

const styles = StyleSheet.create({row: {justifyContent: 'space-between'}});
