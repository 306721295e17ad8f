import { renderHook } from '@testing-library/react-native';
import { useDebouncedValue } from './useDebouncedValue';

it('does not restore a cleared value when typing resumes', () => {
  const { result, rerender } = renderHook(text => useDebouncedValue(text), {
    initialProps: 'zebra',
  });

  rerender('');
  rerender('g');

  expect(result.current).toBe('');
});
