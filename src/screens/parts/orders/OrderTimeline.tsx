import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import type {Order} from '@roostline/core/orders/order';
import {
  type TimelineStep,
  buildTimeline,
  isOrderUnsuccessful,
} from '@roostline/core/orders/orderStatus';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {colors} from '../../../theme';
import {STATUS_BADGES} from './orderText';

const MARKER_SIZE = 32;

function getStepColor(step: TimelineStep): string {
  if (!step.isReached) {
    return colors.inset;
  }
  return isOrderUnsuccessful(step) ? colors.danger : colors.ok;
}

function TimelineRow({step, isFirst}: {step: TimelineStep; isFirst: boolean}): ReactElement {
  const {formatDate, formatTimeOfDay} = useFormatter();
  const {label, icon: Icon} = STATUS_BADGES[step.status];
  const {at, isReached} = step;
  const backgroundColor = getStepColor(step);
  const time = at && `${formatDate(toCalendarDate(at), 'dayMonth')}, ${formatTimeOfDay(at)}`;
  return (
    <View accessible role="listitem">
      {!isFirst && <View style={[styles.connector, {backgroundColor}]} />}
      <Row gap="md">
        <View style={[styles.marker, {backgroundColor}]}>
          <Icon size={16} color={isReached ? colors.onAccent : colors.muted} />
        </View>
        <Fill>
          <Text variant="bodyStrong" color={isReached ? 'text' : 'muted'}>
            {label}
          </Text>
        </Fill>
        <Text variant="caption" color="muted">
          {time ?? (isReached ? 'Done' : 'Not yet')}
        </Text>
      </Row>
    </View>
  );
}

export function OrderTimeline({order}: {order: Order}): ReactElement {
  return (
    <View role="list">
      {buildTimeline(order).map((step, index) => (
        <TimelineRow key={step.status} step={step} isFirst={index === 0} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  connector: {width: 2, height: 12, marginLeft: MARKER_SIZE / 2 - 1},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
  },
});
