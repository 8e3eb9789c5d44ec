import { renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { useGradualCount } from '@/hooks/use-gradual-count';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

test('parts are drawn in growing steps, and parts that are added later at once', () => {
  jest.mocked(useIsFocused).mockReturnValue(true);
  const counts = [];
  const { rerender } = renderHook((total) => counts.push(useGradualCount(total)), { initialProps: 7 });
  expect(counts).toEqual([0, 1, 2, 4, 7]);
  rerender(9);
  expect(counts.slice(5)).toEqual([9]);
});

test('a screen out of sight waits at one part until it comes to the front', () => {
  jest.mocked(useIsFocused).mockReturnValue(false);
  const { result, rerender } = renderHook(() => useGradualCount(7));
  expect(result.current).toBe(1);
  jest.mocked(useIsFocused).mockReturnValue(true);
  rerender();
  expect(result.current).toBe(7);
});
