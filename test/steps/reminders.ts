import { pressButton, pressControl } from '../interactions';
import { renderTimerApp } from './timer';

export const toggleReminder = () => pressControl('switch', 'Daily reminder');

export async function openSettings(options) {
  const app = await renderTimerApp(options);
  await pressButton('Settings');
  return app;
}
