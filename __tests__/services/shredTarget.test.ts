import { resolveTarget } from '@/services/tools/shred/shredTarget';

import { CARD, MemoryPhone, ROOT } from '../support/phone';

const EXTERNAL = 'com.android.externalstorage.documents';
const DOWNLOADS = 'com.android.providers.downloads.documents';
const MEDIA = 'com.android.providers.media.documents';

async function resolve(authority, id, picked = {}) {
  const phone = new MemoryPhone();
  phone.insertCard();
  for (const folder of [
    `${ROOT}/a:b`,
    `${ROOT}/Documents`,
    `${ROOT}/Download`,
    `${ROOT}/DCIM`,
    CARD,
    '/data',
  ]) {
    phone.tree.addFile(`${folder}/f.txt`, { sizeBytes: 5 });
  }
  const device = {
    ...phone.device,
    pathOfMediaId: async mediaId => (mediaId === '24' ? `${ROOT}/DCIM/f.txt` : null),
    pathOfDescriptor: async uri =>
      ({ 24: `${ROOT}/Download/f.txt`, 26: '/mnt/user/0/emulated/0/Download/f.txt' })[
        uri.split('/').pop()
      ] ?? 'pipe:[1]',
  };
  const uri = `content://${authority}/document/${encodeURIComponent(id)}`;
  return (
    await resolveTarget(
      device,
      { uri, name: 'f.txt', sizeBytes: 5, ...picked },
      await device.listVolumes()
    )
  ).path;
}

test.each([
  [EXTERNAL, 'primary:a:b/f.txt', `${ROOT}/a:b/f.txt`],
  [EXTERNAL, '1234-abcd:f.txt', `${CARD}/f.txt`],
  [EXTERNAL, 'home:f.txt', `${ROOT}/Documents/f.txt`],
  [DOWNLOADS, `raw:${ROOT}/Download/f.txt`, `${ROOT}/Download/f.txt`],
  [DOWNLOADS, 'msf:24', `${ROOT}/DCIM/f.txt`],
  [DOWNLOADS, '26', `${ROOT}/Download/f.txt`],
  [DOWNLOADS, '24', `${ROOT}/Download/f.txt`],
  ...['image', 'video', 'audio', 'document'].map(kind => [
    MEDIA,
    `${kind}:24`,
    `${ROOT}/DCIM/f.txt`,
  ]),
])('%s %s is %s', async (authority, id, path) => expect(await resolve(authority, id)).toBe(path));

test.each([
  ['com.google.android.apps.docs.storage', 'primary:DCIM/f.txt', {}],
  [EXTERNAL, '9999-0000:f.txt', {}],
  [EXTERNAL, 'primary:../../../data/f.txt', {}],
  [EXTERNAL, 'primary:DCIM/f.txt', { name: 'g.txt' }],
  [EXTERNAL, 'primary:DCIM/f.txt', { sizeBytes: 6 }],
  [EXTERNAL, 'primary:DCIM/f.txt', { sizeBytes: null }],
  [EXTERNAL, '', { uri: `content://${EXTERNAL}/document/%E0%A4%A` }],
  [DOWNLOADS, 'raw:/data/f.txt', {}],
  [DOWNLOADS, '25', {}],
  [MEDIA, '24', {}],
  [MEDIA, 'image:25', {}],
])('%s %s with %j is refused', (authority, id, picked) =>
  expect(resolve(authority, id, picked)).rejects.toThrow('CANNOT_WRITE')
);
