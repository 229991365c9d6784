import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Button } from '../../src/components/atoms/Button';

it('gives a button a ripple only on Android', async () => {
  await render(<Button label="Save" />);

  expect(screen.getByRole('button').props.nativeForegroundAndroid?.type).toBe(
    Platform.OS === 'android' ? 'RippleAndroid' : undefined,
  );
});
