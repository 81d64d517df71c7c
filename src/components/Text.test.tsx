import {render, screen} from '@testing-library/react-native';
import {PixelRatio} from 'react-native';
import {Text} from './Text';

test.each([
  [1, 31],
  [3, 37],
])('at system font scale %d, a fitted 30-point line gets %d points', (fontScale, minHeight) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  render(
    <Text variant="figure" adjustsFontSizeToFit>
      48
    </Text>,
  );
  expect(screen.getByText('48')).toHaveStyle({lineHeight: 30, minHeight});
});
