import {deriveId} from '@roostline/core/records/deriveId';
import type {Settings} from '@roostline/core/records/settings';
import {type Formatter, createFormatter} from '@roostline/core/units/createFormatter';
import {weakMapMemoize} from '@reduxjs/toolkit';
import type {LocaleDevice} from '../device/system';
import {saveRecord} from '../store/records/edits';
import {selectRecord} from '../store/records/selectors';
import type {RootState} from '../store/rootReducer';
import type {AccountContext} from './accountContext';

export type RiderSettings = Omit<Settings, 'updatedAt'>;

// Defaults are never saved unasked, so a new phone cannot overwrite the settings on the server.
const getDefaultSettings = weakMapMemoize(
  (locale: LocaleDevice, userId: string): RiderSettings => ({
    id: deriveId(userId, 'settings'),
    displayName: '',
    units: locale.usesMetricSystem() ? 'metric' : 'imperial',
    currency: locale.getCurrency(),
    notificationsEnabled: true,
  }),
);

const getCachedFormatter = weakMapMemoize((locale: LocaleDevice, units: Settings['units']) =>
  createFormatter(units, locale.uses24HourClock()),
);

export function getSettings(
  {store, devices, user}: AccountContext,
  state: RootState = store.getState(),
): RiderSettings {
  const defaults = getDefaultSettings(devices.locale, user.id);
  return selectRecord(state, 'settings', defaults.id) ?? defaults;
}

export function updateSettings(
  account: AccountContext,
  changes: Partial<Omit<RiderSettings, 'id'>>,
): void {
  account.store.dispatch(saveRecord('settings', {...getSettings(account), ...changes}));
}

export function getFormatter(account: AccountContext, state?: RootState): Formatter {
  return getCachedFormatter(account.devices.locale, getSettings(account, state).units);
}
