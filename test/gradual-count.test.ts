import { renderHook } from '@testing-library/react-native';
import { useGradualCount } from '@/hooks/use-gradual-count';

test('parts are drawn in growing steps, and parts that are added later at once', () => {
  const counts = [];
  const { rerender } = renderHook((total) => counts.push(useGradualCount(total, 1)), { initialProps: 7 });
  expect(counts).toEqual([1, 2, 4, 7]);
  rerender(9);
  expect(counts.slice(4)).toEqual([9]);
});
