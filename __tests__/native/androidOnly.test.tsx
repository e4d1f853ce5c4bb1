import './support/mocks';

import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { services } from '@/hooks/appServices';

import { openAt, PATIENT, phone } from './support/app';

// What a browser cannot show: Android's back button, and a screen reader's custom action.

test("Android's back button leads up the heatmap", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  openAt('/heatmap');
  await screen.findByText(/^Tap a folder/, {}, PATIENT);
  fireEvent(screen.getByTestId('treemap'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
  fireEvent.press(screen.getByLabelText('Big, 30 MB'));
  expect(await screen.findByLabelText('a.mp4, 30 MB')).toBeTruthy();

  const [, onBack] = addListener.mock.calls.at(-1);
  act(() => expect(onBack()).toBe(true));
  expect(await screen.findByLabelText('b.pdf, 20 MB')).toBeTruthy();
});

test('a screen reader can delete a history entry', async () => {
  phone.system.pickFile = async () => ({ path: phone.at('secret.txt') });
  openAt('/history');
  await screen.findByText('No shred jobs yet', {}, PATIENT);
  await act(async () =>
    services.shredder.shred({ target: await services.shredder.choose(), passes: 1, typed: 'SHRED' })
  );
  const entry = screen.getByLabelText(/^secret\.txt, Done/);
  expect(entry.props.accessibilityActions).toEqual([{ name: 'delete', label: 'Delete entry' }]);
  await act(async () =>
    entry.props.onAccessibilityAction({ nativeEvent: { actionName: 'delete' } })
  );
  expect(services.shredHistory.jobs.items).toEqual([]);
  expect(screen.queryByLabelText(/^secret\.txt/)).toBeNull();
});
