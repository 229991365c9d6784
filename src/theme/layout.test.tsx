import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useContentWidth } from './layout';

it.each([
  [390, 0, 390],
  [1280, 0, 600],
  [640, 48, 544],
])(
  'gives a window of %i with a left inset of %i a content width of %i',
  async (width, left, expectedWidth) => {
    Dimensions.set({ window: { width, height: 800, scale: 1, fontScale: 1 } });
    const wrapper = ({ children }) => (
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left }}>
        {children}
      </SafeAreaInsetsContext>
    );

    const { result } = await renderHook(useContentWidth, { wrapper });

    expect(result.current).toBe(expectedWidth);
  },
);
