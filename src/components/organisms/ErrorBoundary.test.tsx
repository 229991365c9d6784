import { fireEvent, screen } from '@testing-library/react-native';
import { captureWarnings } from '../../../test/captureWarnings';
import { renderWithInsets } from '../../../test/renderApp';
import { Text } from '../atoms/Text';
import { CrashedApp, ErrorBoundary } from './ErrorBoundary';

it('renders its children again when Retry follows a render error', async () => {
  captureWarnings('error');
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) {
      throw new Error('shouldThrow is true');
    }
    return <Text>Content</Text>;
  }
  await renderWithInsets(
    <ErrorBoundary Fallback={CrashedApp}>
      <Child />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
