import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import { Text } from '../atoms/Text';
import { CrashedApp, ErrorBoundary } from './ErrorBoundary';

it('renders its children again when Retry follows a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) {
      throw new Error('shouldThrow is true');
    }
    return <Text>Content</Text>;
  }
  await render(
    <ErrorBoundary Fallback={CrashedApp}>
      <Child />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
