import { ENGLISH, MATH } from '../builders';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';

export async function openNewRecord({ data, now } = {}) {
  const app = await renderApp({ data: { subjects: [MATH, ENGLISH], ...data }, now });
  await pressButton('+ Record');
  return app;
}
