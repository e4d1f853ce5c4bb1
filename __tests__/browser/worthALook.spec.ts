import { expect, test } from './app';

test("the camera's videos stand apart, and the other rows agree with the total", async ({
  app,
  folder,
}) => {
  for (let n = 1; n <= 8; n++) folder.write(`DCIM/Camera/${n}.mp4`, 2e9);
  folder.write('Movies/concert.mkv', 9e8);
  folder.write('Download/film.mp4', 6e8);
  folder.setModified('Download/film.mp4', Date.UTC(2020, 0, 1));
  await app.open({ folder });
  await app.scan();
  await app.sees('1.5 GB worth a look');
  await app.tap('Free up space');
  await app.sees(
    /^The app’s suggestions come to 1\.5 GB\. Their rows add up to 600 MB more/,
    'From your camera'
  );

  await app.tap('Videos over 500 MB, 1.5 GB, 2 files');
  await app.tap(/^Select all/);
  await app.tap('Delete selected');
  await app.confirm({ Removed: '2' });
  await app.tap('Done');
  await app.tap('Back');
  await expect(app.text(/^Together/)).toHaveCount(0);

  await app.tap('Videos over 500 MB, 16 GB, 8 camera files');
  await app.sees('8 files, 16 GB', /^These may be your only copies\./);
});
