import { screen } from '@testing-library/react-native';
import { TODAY } from '../builders';
import { COMPLETE_DATA } from '../builders/data';
import { captureWarnings } from '../captureWarnings';
import { pressButton } from '../interactions';
import { openSettingsRow, pressTaskButton, renderAppWithData } from '../steps/data';

async function openExportScreen(dataOverrides = {}) {
  const { services } = await renderAppWithData(dataOverrides);
  await openSettingsRow('Export as CSV');
  return services.fileExchange;
}

function buildCsvFile(name, ...lines) {
  return { name, mimeType: 'text/csv', text: `\ufeff${lines.join('\r\n')}` };
}

it('exports study records with names instead of ids', async () => {
  const records = [{ ...COMPLETE_DATA.records[0], startAt: `${TODAY}T07:30`, note: '=1+1' }];
  const fileExchange = await openExportScreen({ records });
  await pressTaskButton('Study records');

  expect(fileExchange.temporaryFiles).toEqual([
    buildCsvFile(
      'kotsulog-records-2027-01-08.csv',
      'Date,Start,Subject,Minutes,Book,Pass,Amount,Unit,Plan,Logged,Note,Range',
      "2027-01-08,2027-01-08 07:30,Math,45,Calculus Drills,1,10,Pages,Integrals,By hand,'=1+1,1–10",
    ),
  ]);
});

it('exports test results', async () => {
  const fileExchange = await openExportScreen();
  await pressTaskButton('Test results');

  expect(fileExchange.temporaryFiles).toMatchObject([
    {
      name: 'kotsulog-tests-2027-01-08.csv',
      text: expect.stringContaining('January mock,Mock,,Math,130,200'),
    },
  ]);
});

it('exports book progress', async () => {
  const fileExchange = await openExportScreen();
  await pressTaskButton('Book progress');

  expect(fileExchange.temporaryFiles).toEqual([
    buildCsvFile(
      'kotsulog-books-2027-01-08.csv',
      'Book,Subject,Pass,Unit,Done,Total,Done (%),Minutes,Daily quota,Incomplete days,Start date,Finish by,Finished on',
      'Calculus Drills,Math,1,Pages,10,300,3,45,10,1,2027-01-07,,',
    ),
  ]);
});

it("writes headers and values in the app's language", async () => {
  const { services } = await renderAppWithData({ settings: { language: 'ja' } });
  await pressButton('設定');
  await pressButton('CSVで書き出す');
  await pressTaskButton('テストの成績');

  expect(services.fileExchange.temporaryFiles[0].text).toMatch(
    /日付,テスト名,種類,.+\r\n2027-01-08,January mock,模試,/,
  );
});

it('disables an export that has no rows', async () => {
  await openExportScreen({ tests: [], testResults: [] });

  expect(screen.getByRole('button', { name: 'Test results' })).toBeDisabled();
});

it('shows that it is working before it builds the file', async () => {
  await openExportScreen();
  await pressButton('Study records');

  expect(screen.getByRole('button', { name: 'Study records' })).toBeBusy();
});

it('reports a failed write', async () => {
  captureWarnings();
  const fileExchange = await openExportScreen();
  fileExchange.shouldFailWrites = true;
  await pressTaskButton('Study records');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't export/);
});
