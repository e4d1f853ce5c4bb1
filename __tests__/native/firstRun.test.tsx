import './support/mocks';

import { fireEvent, screen } from 'expo-router/testing-library';

import { openAt, PATIENT, phone } from './support/app';

test('the gate leads to the dashboard, and that to a scan', async () => {
  phone.system.granted = false;
  phone.system.startActivity = async () => void (phone.system.granted = true);
  openAt('/gate');
  fireEvent.press(await screen.findByText('Grant access', {}, PATIENT));
  fireEvent.press(await screen.findByText('Scan now', {}, PATIENT));
  expect(await screen.findAllByText(/^Last scan/, {}, PATIENT)).not.toEqual([]);
});
