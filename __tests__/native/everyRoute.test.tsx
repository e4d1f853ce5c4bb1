import './support/mocks';

import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { services } from '@/hooks/appServices';
import { filesUnder, projectPath } from '@/scripts/lib/project';

import { openAt, PATIENT, phone } from './support/app';

// Each route as Android's bundle resolves it. React Native's mocks stand for the native views.

const tools = () => services.toolsFor(services.volumes.mounted[0]);
const sees = async text => expect((await screen.findAllByText(text, {}, PATIENT))[0]).toBeTruthy();

const ROUTES = {
  '(tabs)/index': ['/', 'Media'],
  '(tabs)/history': ['/history', 'Kept only on this phone'],
  '(tabs)/settings': ['/settings', 'Scan depth'],
  '+not-found': ['/nowhere', 'Media'],
  cache: ['/cache', 'Android/media/com.b/cache'],
  'category/[id]': ['/category/media', 'a.mp4'],
  'cleanup/[id]': ['/cleanup/gone', 'Kept only on this phone'],
  trash: ['/trash', 'The trash is empty'],
  'duplicates/index': ['/duplicates', '2 copies, 5 B each'],
  'duplicates/[id]': [
    () => `/duplicates/${tools().duplicates.state.getState().result.groups[0].id}`,
    'Download/game (1).apk',
  ],
  'empty-folders': ['/empty-folders', 'Nothing'],
  files: ['/files', 'b.pdf'],
  folder: ['/folder', 'Big'],
  heatmap: ['/heatmap', /^Tap a folder/],
  new: ['/new', 'Nothing new to list'],
  'saved/[id]': [() => `/saved/${services.savedLists.all.items[0].id}`, 'b.pdf'],
  'not-scanned': ['/not-scanned', 'Apps by size'],
  shredder: ['/shredder', 'Destroy a file'],
  'suggestion/index': ['/suggestion', 'Installers'],
  'suggestion/[id]': ['/suggestion/installers', 'game.apk'],
};

beforeAll(async () => {
  await services.launch();
  await services.savedLists.add('primary', 'Papers', { type: 'pdf' });
});

// The services outlive each case, so each starts from a new scan of the same files.
beforeEach(async () => {
  if (!phone.has('b.pdf')) phone.add('b.pdf', 20e6);
  await tools().duplicates.find();
  await Promise.all([tools().shown.settled(), tools().duplicates.settled()]);
});

test('no route is missing here', () => {
  const routes = filesUnder('app')
    .map(file => file.slice(projectPath('app/').length, -'.tsx'.length))
    .filter(route => !route.endsWith('_layout'));
  // The gate needs an app that has never run, so firstRun.test.tsx has it.
  expect(routes.sort()).toEqual(['gate', ...Object.keys(ROUTES)].sort());
});

test.each(Object.entries(ROUTES))('%s renders', async (_route, [url, text]) => {
  openAt(typeof url === 'string' ? url : url());
  await sees(text);
});

test('a file is removed through its list and the Review sheet', async () => {
  openAt('/category/documents');
  fireEvent.press(await screen.findByLabelText('Select b.pdf', {}, PATIENT));
  fireEvent.press(await screen.findByText('Delete selected', {}, PATIENT));
  fireEvent.press(await screen.findByText('Delete for good', {}, PATIENT));
  expect(phone.has('b.pdf')).toBe(true);
  // The sheet's buttons ignore a tap for their first half second.
  await act(() => jest.advanceTimersByTimeAsync(600));
  fireEvent.press(screen.getByText('Confirm'));
  await sees('All removed');
  expect([phone.has('b.pdf'), phone.has('secret.txt')]).toEqual([false, true]);
});

test('the viewer draws a player, and marks its file', async () => {
  jest.spyOn(phone.device, 'playerUri').mockResolvedValue('file:///a.mp4');
  openAt('/category/media');
  fireEvent.press(await screen.findByLabelText('View a.mp4', {}, PATIENT));
  fireEvent(screen.getByTestId('pager'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await waitFor(() =>
    expect(screen.UNSAFE_getByType('VideoView').props.player.uri).toBe('file:///a.mp4')
  );
  fireEvent.press(screen.getByText('Mark'));
  await sees(/^1 marked/);
});
