import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {getRideDate} from '../../../rides/rideTime';
import {SpeedLegend} from './SpeedLegend';
import type {RideView} from './useRideView';
import type {TrackDrawing} from './useTrackDrawing';

/** Names what the map shows, beside the legend of its colours. */
export function MapCaption({view, drawing}: {view: RideView; drawing: TrackDrawing}): ReactElement {
  const {formatDate} = useFormatter();
  return (
    <Row isWrapping>
      <Text
        testID="map-caption"
        variant="captionStrong"
        color={view.focus ? 'accent' : 'text'}
        style={styles.title}>
        {view.focus?.title ?? formatDate(getRideDate(view.ride))}
      </Text>
      {drawing.range && <SpeedLegend {...drawing.range} />}
    </Row>
  );
}

const styles = StyleSheet.create({title: {flexGrow: 1}});
