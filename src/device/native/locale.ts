import {getCountry, getCurrencies, uses24HourClock, usesMetricSystem} from 'react-native-localize';
import type {LocaleDevice} from '../system';

export const locale: LocaleDevice = {
  getCountry,
  uses24HourClock,
  usesMetricSystem,
  getCurrency: () => getCurrencies()[0] ?? 'USD',
};
