import { clickButtons, getControl, openTab } from '../preview';

/** Opens the Books tab, then clicks the buttons `names`. */
async function openBooks(page, ...names) {
  await openTab(page, 'Books');
  await clickButtons(page, ...names);
}

async function openShelfBook(page, status, title) {
  await openBooks(page);
  await getControl(page, 'radio', status).click();
  await clickButtons(page, title);
}

const CALCULUS = /^Calculus Drills, \d+%/;

const sampleScreens = [
  { name: 'book-detail', navigate: page => openBooks(page, CALCULUS) },
  {
    name: 'book-detail-point',
    navigate: page => openBooks(page, /^Core Vocabulary, \d+%/, /^Yesterday: Actual/),
  },
  { name: 'book-detail-gap', navigate: page => openBooks(page, /^Mechanics Workbook, \d+%/) },
  { name: 'book-detail-no-quota', navigate: page => openBooks(page, /^Vectors, \d+%/) },
  {
    name: 'book-detail-paused',
    navigate: page => openShelfBook(page, /^Paused/, /^Organic Chemistry/),
  },
  {
    name: 'book-detail-finished',
    navigate: page => openShelfBook(page, /^Finished/, /^Algebra Review/),
  },
  { name: 'book-quota-days', navigate: page => openBooks(page, CALCULUS, /^All days/) },
  { name: 'book-log-progress', navigate: page => openBooks(page, CALCULUS, 'Log progress') },
  {
    name: 'book-log-new-record',
    navigate: page => clickButtons(page, 'Log progress, Mechanics Workbook'),
  },
  {
    name: 'book-log-ranges',
    async navigate(page) {
      await clickButtons(page, 'Log progress, Mechanics Workbook', 'Add another range');
      await page.getByLabel('From 2').fill('109');
      await page.getByLabel('To 2').fill('88');
      await clickButtons(page, 'Save');
    },
  },
  {
    name: 'book-log-timed',
    async navigate(page) {
      await openBooks(page, /^Mechanics Workbook, \d+%/, 'Start timer');
      await page.clock.fastForward('25:00');
      await getControl(page, 'button', /^Switch to/)
        .first()
        .click();
    },
  },
  { name: 'book-quotas-done', navigate: page => clickButtons(page, /^\d+ done$/) },
  { name: 'book-marked-finished', navigate: page => openBooks(page, CALCULUS, 'Mark as finished') },
  { name: 'book-editor', navigate: page => openBooks(page, CALCULUS, 'Edit book') },
  {
    name: 'book-new-pass',
    async navigate(page) {
      await openShelfBook(page, /^Finished/, /^Algebra Review/);
      await clickButtons(page, 'Start pass 2');
      await getControl(page, 'switch', 'Only part of the book').click();
      await page.getByLabel('First problem').fill('88');
    },
  },
  { name: 'book-record-editor', navigate: page => clickButtons(page, /^Math, .*Calculus Drills/) },
];

const emptyScreens = [
  { name: 'book-editor', navigate: page => openBooks(page, 'Add book') },
  {
    name: 'book-editor-errors',
    async navigate(page) {
      await page.evaluate(() => {
        window.previewServices.photoPicker.isDenied.camera = true;
      });
      await openBooks(page, 'Add book', 'Take photo', 'Save');
    },
  },
];

export const bookScreens = [
  { name: 'bookshelf', navigate: page => openBooks(page) },
  ...sampleScreens.map(screen => ({ ...screen, dataSets: ['sample'] })),
  ...emptyScreens.map(screen => ({ ...screen, dataSets: ['empty'] })),
];
