import {render, screen} from '@testing-library/react-native';
import {DevicesContext} from '../../device/devices';
import {FollowButton} from './FollowButton';

test.each([
  [true, true, ['Switch to heading up']],
  [false, true, []],
  [false, false, ['Centre on me']],
])('canRotateMap %s and isFollowing %s offer %j', (canRotateMap, isFollowing, expectedLabels) => {
  render(
    <DevicesContext value={{canRotateMap}}>
      <FollowButton follow={{isFollowing}} />
    </DevicesContext>,
  );
  const labels = screen.queryAllByRole('button').map(button => button.props.accessibilityLabel);
  expect(labels).toEqual(expectedLabels);
});
