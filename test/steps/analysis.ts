import { buildStudyRecord, ENGLISH, MATH } from '../builders';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';

/** Launches the app with Math, English, and one record for each element of `overridesList`. */
export function openHome(overridesList, { now, services, ...otherData } = {}) {
  const records = overridesList.map(overrides => buildStudyRecord(overrides));
  return renderApp({ data: { subjects: [MATH, ENGLISH], records, ...otherData }, now, services });
}

export async function openAnalysis(overridesList, options = {}) {
  const app = await openHome(overridesList, options);
  await pressButton('Analysis');
  return app;
}
