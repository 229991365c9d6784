import { clickButtons, getControl } from '../preview';

async function enterWeekdayGoal(page) {
  await clickButtons(page, 'Goals', 'Add goal');
  await getControl(page, 'radio', '2h').click();
  await getControl(page, 'switch', 'Vary by weekday').click();
  await page.getByLabel('Minutes on Friday').fill('0');
  await page.getByLabel('Minutes on Saturday').fill('300');
}

export const goalScreens = [
  { name: 'goal-editor-weekdays', dataSets: ['empty'], navigate: enterWeekdayGoal },
  {
    name: 'goals-rest-day',
    dataSets: ['empty'],
    async navigate(page) {
      await enterWeekdayGoal(page);
      await clickButtons(page, 'Save');
    },
  },
  {
    name: 'subject-archive-dialog',
    dataSets: ['sample'],
    navigate: page => clickButtons(page, 'Settings', 'Subjects', 'Edit English', 'Archive subject'),
  },
];
