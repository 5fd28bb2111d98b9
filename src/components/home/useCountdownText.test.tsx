import { renderHook } from '@testing-library/react-native';
import { AdaptersContext } from '../../hooks/contextHooks';
import { useCountdownText } from './useCountdownText';

it.each([
  ['2027-01-09T00:30:00Z', '2d 4h to Monday close'],
  ['2027-01-10T05:00:00Z', '1d 0h to Monday close'],
  ['2027-01-10T05:01:00Z', '23h 59m to Monday close'],
  ['2027-01-11T04:59:59Z', '1m to Monday close'],
  ['2027-01-11T05:00:00Z', 'Ended'],
])('at %s reads "%s"', (now, expectedText) => {
  const adapters = { clock: { getNow: () => new Date(now) } };

  const { result } = renderHook(() => useCountdownText('2027-01-11T05:00:00Z'), {
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });

  expect(result.current).toBe(expectedText);
});
