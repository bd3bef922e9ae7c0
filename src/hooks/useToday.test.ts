import { act, renderHook } from '@testing-library/react-native';

import { emitAppState } from '../../test/emitAppState';
import { useToday } from './useToday';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 0, 15, 23, 59) }));
afterEach(() => jest.useRealTimers());

test('rolls over at midnight', () => {
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2026-01-15');

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2026-01-16');
});

test('rolls over on returning to the foreground', () => {
  const { result } = renderHook(useToday);

  jest.setSystemTime(new Date(2026, 0, 18, 8));
  act(() => emitAppState('active'));

  expect(result.current).toBe('2026-01-18');
});
