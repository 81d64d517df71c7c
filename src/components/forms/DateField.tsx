import {type CalendarDate, toCalendarDate} from '@roostline/core/calendar/calendarDate';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useFormatter} from '../../account/useSettings';
import {useDevices} from '../../device/devices';
import {colors} from '../../theme';
import {IconButton} from '../IconButton';
import {Row} from '../layout/Row';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FieldFrame, type FieldFrameProps, inputBoxStyle} from './FieldFrame';

export interface DateFieldProps extends FieldFrameProps {
  /** The empty string means no date. */
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  minimum?: CalendarDate;
  maximum?: CalendarDate;
  isClearable?: boolean;
}

export function DateField({
  value,
  onChange,
  minimum,
  maximum,
  isClearable,
  ...frameProps
}: DateFieldProps): ReactElement {
  const {DatePicker, clock} = useDevices();
  const {formatDate} = useFormatter();
  const [isPicking, setIsPicking] = useState(false);
  const text = value ? formatDate(value) : 'Choose a date';
  return (
    <FieldFrame {...frameProps}>
      <Row>
        <Touchable
          aria-label={`${frameProps.label}: ${text}`}
          onPress={() => {
            Keyboard.dismiss();
            setIsPicking(true);
          }}
          style={[inputBoxStyle, styles.fill]}>
          <Text color={value ? 'text' : 'muted'} numberOfLines={1} style={styles.value}>
            {text}
          </Text>
          <Calendar size={18} color={colors.accent} />
        </Touchable>
        {isClearable && value !== '' && (
          <IconButton icon={X} label={`Clear ${frameProps.label}`} onPress={() => onChange('')} />
        )}
      </Row>
      {isPicking && (
        <DatePicker
          title={frameProps.label}
          value={value || toCalendarDate(clock.now())}
          minimum={minimum}
          maximum={maximum}
          onSelect={date => {
            setIsPicking(false);
            onChange(date);
          }}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}, value: {flex: 1, fontSize: 16}});
