import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {Overlay} from './Overlay';

beforeEach(() => {
  jest.useFakeTimers();
  // react-native-modal uses the deprecated InteractionManager.
  jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(() => jest.useRealTimers());

test('on iOS, onClosed waits for the native dismissal', async () => {
  const onClosed = jest.fn();
  const createOverlay = isVisible => (
    <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
      <Overlay label="Menu" position="bottom" isVisible={isVisible} onClosed={onClosed} />
    </SafeAreaInsetsContext>
  );
  render(createOverlay(true));
  screen.rerender(createOverlay(false));
  const modal = screen.UNSAFE_getByType(Modal);
  await waitFor(() => expect(modal.props.visible).toBe(false));
  expect(onClosed).not.toHaveBeenCalled();

  fireEvent(modal, 'dismiss');
  expect(onClosed).toHaveBeenCalledTimes(1);
});
