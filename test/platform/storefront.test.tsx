import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';

it("names the platform's store in the renewal terms", async () => {
  await renderApp();
  await pressButton(/^Ad:/);

  expect(screen.getByText(/renews automatically/)).toHaveTextContent(
    Platform.select({ ios: /through the App Store\./, android: /through Google Play\./ }),
  );
});
