import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {toCalendarDate, toLocalMidnight} from '@roostline/core/calendar/calendarDate';
import {endOfDay} from 'date-fns/endOfDay';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/feedback/Sheet';
import {colors} from '../../theme';
import type {DatePickerProps} from '../pickers';

function getDateLimits({minimum, maximum}: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimum ? toLocalMidnight(minimum) : undefined,
    maximumDate: maximum ? endOfDay(toLocalMidnight(maximum)) : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalMidnight(props.value),
      ...getDateLimits(props),
      onValueChange: (_event, date) => props.onSelect(toCalendarDate(date)),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => toLocalMidnight(props.value));
  return (
    <Sheet
      isVisible
      title={props.title}
      onClose={props.onDismiss}
      footer={<Button label="Done" onPress={() => props.onSelect(toCalendarDate(date))} />}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="dark"
        accentColor={colors.accent}
        value={date}
        {...getDateLimits(props)}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.calendar}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({calendar: {alignSelf: 'center'}});
