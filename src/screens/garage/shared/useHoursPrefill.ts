import type {CalendarDate} from '@roostline/core/calendar/calendarDate';
import {type HourLedger, getHoursAt} from '@roostline/core/garage/hourLedger';
import {getServicePosition} from '@roostline/core/garage/serviceRules';
import {useState} from 'react';
import {useDevices} from '../../../device/devices';

interface HoursField {
  text: string;
  /** False if the first `text` comes from a stored record. */
  isPrefilled: boolean;
  setText: (text: string) => void;
}

/** Returns a function that fills `field` with the hours on a date, unless the rider typed in it. */
export function useHoursPrefill(
  ledger: HourLedger,
  field: HoursField,
): (date: CalendarDate) => void {
  const {clock} = useDevices();
  const [prefilledText, setPrefilledText] = useState(field.isPrefilled ? field.text : undefined);
  return date => {
    if (field.text === prefilledText) {
      const {readAt} = getServicePosition(ledger, date, clock.now());
      const text = getHoursAt(ledger, Date.parse(readAt)).toFixed(1);
      field.setText(text);
      setPrefilledText(text);
    }
  };
}
