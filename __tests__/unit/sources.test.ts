import { sourceLabelOf } from '@/components/files/filterWords';
import { nameOfSource, sourcesNamed } from '@/scripts/headless/sourceNames';
import { sourceOf } from '@/services/storage/categories/fileClass';
import { folderInfoOf } from '@/services/storage/categories/folderInfo';
import { CAMERA } from '@/services/storage/categories/sources';
import { acceptsClass } from '@/services/storage/query/fileFilter';

const FOLDERS = [
  'DCIM',
  'Android/media/com.android.camera',
  'Android/media/camera',
  'Screenshots',
  'Movies/Screen recordings',
  'Documents',
];
const classIn = folder => ({ folderInfo: folderInfoOf(folder.split('/')), kind: 'photo' });
const foldersPassing = filter => FOLDERS.filter(folder => acceptsClass(filter, classIn(folder)));
const SOURCES = FOLDERS.map(folder => sourceOf(classIn(folder)));
const NAMES = ['Camera', 'Camera', 'camera', 'Screenshots', 'Screen recordings'];

test('an app that is called Camera is not the camera', () => {
  expect(foldersPassing({ source: CAMERA })).toEqual(['DCIM']);
});

test('a screen words an id, and shows a name as it is', () => {
  expect(SOURCES.map(sourceLabelOf)).toEqual([...NAMES, 'Elsewhere']);
});

test('the headless command finds a source by the name that it prints', () => {
  expect(SOURCES.map(nameOfSource)).toEqual([...NAMES, null]);
  expect(
    ['Camera', 'Screenshots', CAMERA].map(name =>
      foldersPassing({ sourceAmong: sourcesNamed(name) })
    )
  ).toEqual([['DCIM', 'Android/media/com.android.camera'], ['Screenshots'], []]);
});

test.each([
  ['DCIM/Screen recordings', 'Screen recordings'],
  ['DCIM/ScreenRecorder', 'Screen recordings'],
  ['Music', 'Music'],
  ['music/Signal/Records', 'Music'],
  ['Podcasts/News', 'Podcasts'],
  ['Audiobooks', 'Audiobooks'],
  ['Recordings/Call', 'Recordings'],
  ['Voice Recorder', 'Recordings'],
  ['Music/Sound records', 'Recordings'],
  ['Documents/Music', 'Elsewhere'],
])('what lies in %s is from %s', (folder, label) => {
  expect(sourceLabelOf(sourceOf(classIn(folder)))).toBe(label);
});
