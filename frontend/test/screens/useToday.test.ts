import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useToday } from '@/hooks/useToday';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 6, 8, 23, 59) }));
afterEach(() => jest.useRealTimers());

it('changes at local midnight', () => {
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2027-07-08');

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-07-09');
});

it('changes when the app returns to the foreground on a later day', () => {
  const { result } = renderHook(useToday);
  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  jest.setSystemTime(new Date(2027, 6, 11, 8));
  act(() => handleAppStateChange('active'));

  expect(result.current).toBe('2027-07-11');
});
