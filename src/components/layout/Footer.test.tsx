import {act, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Dimensions, Text} from 'react-native';
import {Footer} from './Footer';

function renderWithKeyboard(size) {
  Dimensions.set({window: {...size, scale: 3, fontScale: 1}});
  render(
    <Footer>
      <Text>Save</Text>
    </Footer>,
  );
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
}

test('the footer stays above the keyboard in portrait', () => {
  renderWithKeyboard({width: 390, height: 844});
  expect(screen.getByText('Save')).toBeVisible();
});

test('the footer gives way to the keyboard in landscape', () => {
  renderWithKeyboard({width: 844, height: 390});
  expect(screen.queryByText('Save')).toBeNull();
});
