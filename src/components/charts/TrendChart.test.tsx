import { fireEvent, render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { TrendChart } from './TrendChart';

function renderMarkers(values) {
  render(<TrendChart values={values} startLabel="Nov 23" endLabel="Dec 28" summary="Trend" />);
  fireEvent(screen.getByText('Nov 23'), 'layout', { nativeEvent: { layout: { width: 280 } } });
  return screen.UNSAFE_getAllByType(Circle).map((circle) => circle.props);
}

it('draws a later, higher value to the right and above', () => {
  const [firstMarker, secondMarker] = renderMarkers([130, 140]);

  expect(secondMarker.cx).toBeGreaterThan(firstMarker.cx);
  expect(secondMarker.cy).toBeLessThan(firstMarker.cy);
});

it('marks only the latest of 52 points', () => {
  expect(renderMarkers(Array(52).fill(140))).toHaveLength(1);
});
