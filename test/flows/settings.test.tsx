import { screen } from '@testing-library/react-native';
import { buildStudyRecord, MATH, TODAY } from '../builders';
import { createFakeServices } from '../fakes';
import { pressButton, selectRowOption } from '../interactions';
import { renderApp } from '../renderApp';

async function changeSetting(rowLabel, optionName) {
  await pressButton('Settings');
  await selectRowOption(rowLabel, optionName);
}

async function renderWithDeviceLanguage(languageTag) {
  const services = createFakeServices();
  services.deviceLocale.languageTag = languageTag;
  await renderApp({ services });
}

it('applies the dark appearance', async () => {
  await renderApp();
  await changeSetting('Appearance', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F2F4FF' });
});

it('stores the first day of the week', async () => {
  const app = await renderApp();
  await changeSetting('First day of the week', 'Sunday');

  expect((await app.readStoredData()).settings.weekStartsOn).toBe(0);
});

it('does not move stored records when the day start changes', async () => {
  const record = buildStudyRecord({ startAt: `${TODAY}T01:00` });
  const app = await renderApp({ data: { subjects: [MATH], records: [record] } });
  await changeSetting('Day starts at', '04:00');

  expect(await app.readStoredData()).toMatchObject({
    records: [record],
    settings: { dayStartHour: 4 },
  });
});

it('follows a Japanese device language', async () => {
  await renderWithDeviceLanguage('ja-JP');

  expect(screen.getByText('1月8日 金曜日')).toBeOnTheScreen();
});

it("uses English in the region's date order for an unsupported device language", async () => {
  await renderWithDeviceLanguage('fr-FR');

  expect(screen.getByText('Friday 8 January')).toBeOnTheScreen();
});

it('overrides the device language with the language setting', async () => {
  await renderApp();
  await changeSetting('Language', '日本語');

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});
