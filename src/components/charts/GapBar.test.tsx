import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { lightPalette } from '../../theme';
import { GapBar } from './GapBar';

const COLORS = {
  track: 'trackBackground',
  team: 'chartMark',
  opponent: 'opponent',
  centerMark: 'textPrimary',
};

it.each([
  ["the team's color when it leads", 2.7, [lightPalette.chartMark]],
  ["the opponent's color when it leads", -2.7, [lightPalette.opponent]],
  ['no fill for a tie', 0, []],
])('draws %s', (_description, margin, expectedFills) => {
  render(<GapBar margin={margin} colors={COLORS} />);

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300 } } });

  expect(screen.UNSAFE_queryAllByType(Path).map((path) => path.props.fill)).toEqual(expectedFills);
});
