import { act, renderHook } from '@testing-library/react-native';
import { captureWarnings } from '../../test/captureWarnings';
import { ServicesContext } from '../context/ServicesContext';
import { useReminderSwitch } from './useReminderSwitch';

it('leaves the switch off if requestPermission rejects', async () => {
  captureWarnings();
  const services = { notifier: { requestPermission: () => Promise.reject(new Error('failed')) } };
  const setIsEnabled = jest.fn();
  const { result } = await renderHook(() => useReminderSwitch(false, setIsEnabled), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });

  await act(() => result.current.handleToggle(true));

  expect(setIsEnabled.mock.calls).toEqual([[false]]);
});
