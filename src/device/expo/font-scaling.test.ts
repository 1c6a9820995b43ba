import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { nativeFontScaling } from './font-scaling';

it('follows a change of the system font scale', () => {
  const { result } = renderHook(nativeFontScaling.useFontScale);

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } }));

  expect(result.current).toBe(1.3);
});
