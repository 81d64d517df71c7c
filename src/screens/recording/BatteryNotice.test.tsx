import {configureStore} from '@reduxjs/toolkit';
import {render, screen, userEvent} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {Provider} from 'react-redux';
import {DevicesContext} from '../../device/devices';
import {noticesSlice} from '../../store/slices/noticesSlice';
import {BatteryNotice} from './BatteryNotice';

afterEach(() => jest.restoreAllMocks());

function renderNotice(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const store = configureStore({reducer: {notices: noticesSlice.reducer}});
  const openSettings = jest.fn();
  render(
    <DevicesContext value={{handoffs: {openSettings}}}>
      <Provider store={store}>
        <BatteryNotice />
      </Provider>
    </DevicesContext>,
  );
  return {store, openSettings};
}

test('on Android it opens the settings and remembers that', async () => {
  const {store, openSettings} = renderNotice('android');
  await userEvent.press(screen.getByRole('button', {name: 'Settings'}));
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(store.getState().notices.hasOpenedBatterySettings).toBe(true);
});

test('on iOS it renders nothing', () => {
  renderNotice('ios');
  expect(screen.toJSON()).toBeNull();
});
