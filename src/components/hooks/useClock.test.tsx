import {act, renderHook} from '@testing-library/react-native';
import {DevicesContext} from '../../device/devices';
import {createObservable} from '../../store/createObservable';
import {useNow} from './useClock';

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

test('useNow holds its value in the background, until the app returns', () => {
  const devices = {clock: {now: Date.now}, isForeground: createObservable(false)};
  const {result} = renderHook(() => useNow(1000), {
    wrapper: ({children}) => <DevicesContext value={devices}>{children}</DevicesContext>,
  });
  act(() => jest.advanceTimersByTime(5000));
  expect(result.current).toBe(0);

  act(() => devices.isForeground.setValue(true));
  expect(result.current).toBe(5000);
});
