import { expect, INTERNAL } from './app';

/** Goes through every screen of the sample phone as a new user would, calling `look` on each. */
export async function tour(app, query, look) {
  const { page } = app;
  const tapFar = async (name, role = 'button') =>
    (await app.scrollTo(app.control(name, role))).click();
  const lookAt = async (name, text) => {
    await app.scrollTo(app.text(text));
    await look(name);
  };
  const lookAtSheet = async (name, button) => {
    await app.control(button).click({ trial: true });
    await look(name);
  };

  await app.open({ path: `/${query}`, granted: false });
  await lookAt('gate', 'See what fills your phone');
  await app.tap('Grant access');
  await app.tap("Don't allow");
  await lookAt('gate-denied', /^Limited mode/);
  await app.tap('Continue without access');
  await lookAt('dashboard-locked', 'Storage access is off');
  await app.tap(/^Heatmap, locked/);
  await lookAt('tool-locked', 'Locked');
  await app.tap('Back');
  await app.tap('Grant access');
  await app.tap('Allow');
  await lookAt('dashboard-first', 'Run a scan to see storage');

  await app.scan();
  await page.evaluate(root => {
    window.samplePhone.tree.addFile(
      `${root}/Movies/Telegram/A film with a very long name that goes on and on and on.mp4`,
      { sizeBytes: 1.7e9 }
    );
  }, INTERNAL);
  await app.scan();
  await lookAt('dashboard', 'Storage');
  await app.tap('About these figures');
  await lookAt('dashboard-about', /^Scanned [\d,]+ files/);
  await lookAt('dashboard-changes', /scans of a volume are kept/);
  await app.tap(/^Telegram, \+/);
  await lookAt('new-files', /^New since/);
  await app.tap('Back');

  await app.tap('Search all files');
  await app.control('Search by name', 'textbox').fill('resume');
  await lookAt('search', 'Résumé.pdf');
  await app.tap('View Résumé.pdf');
  await lookAt('viewer-document', /cannot be shown here/);
  await app.tap('Close the viewer');
  await (await app.scrollTo(app.control('Search by name', 'textbox'))).fill('scan');
  await lookAt('search-folders', 'Scans');
  await app.tap('Clear search');
  await app.tap('Back');

  await app.tap('Free up space');
  await app.tap(/^Shots taken together/);
  await lookAt('bursts', /^The pictures were not compared/);
  await tapFar(/^View IMG/);
  await app.tap(/^Keep this one/);
  await lookAt('viewer-burst', 'Shot 1 of 3 taken together');
  await app.tap('Close the viewer');
  await app.tap('Clear selection');
  await app.tap('Back');
  await app.tap('Back');

  await app.tap(/^Media,/);
  await lookAt('category', /^Select all/);
  await app.tap('Show the breakdown');
  await lookAt('category-breakdown', 'How old it is');
  await app.tap(/^Show only Videos/);
  await app.tap('Age or date');
  await lookAt('category-ages', 'Before a date');
  await app.tap(/^Older than a year, /);
  await app.tap('Save this list');
  await lookAt('save-list', 'Name');
  await app.tap('Save');
  await app.tap('Dismiss');
  for (const name of ['Show as a grid', /^Sort/, 'Newest']) await app.tap(name);
  await tapFar(/^Select all of /, 'checkbox');
  await app.scrollTo(app.control(/^Select VID/, 'checkbox'));
  await look('grid');
  await tapFar(/^View VID/);
  await lookAt('viewer-video', 'Marked');
  await app.tap('Close the viewer');
  await app.tap('Remove the filter Videos');
  await lookAt('filter-undo', 'Undo');
  await app.tap('Dismiss');
  for (const name of [/^Remove the filter/, 'Show as a list', /^Sort/, 'Largest'])
    await tapFar(name);
  await tapFar(/^Select Concert/, 'checkbox');
  await tapFar(/^VID_wedding/);
  await lookAt('category-files', 'Open folder');
  await app.tap('Open folder');
  await lookAt('folder', /^4,\d+ files/);
  await app.tap('Protect this folder');
  await lookAt('folder-protected', /^This folder is protected/);
  await app.tap('Back');
  await app.tap('Delete selected');
  await lookAtSheet('review', 'Confirm');
  await app.confirm({ Freed: '3.4 GB' });
  await look('summary');
  await app.tap('Done');

  await app.scrollTo(app.control('Search by name', 'textbox'));
  await app.tap(/^Select all/);
  await app.tap('Delete selected');
  await lookAtSheet('review-trash', 'Confirm');
  await app.chooseToDelete();
  await look('review-stakes');
  await app.tap(/^Move to trash/, 'radio');
  await lookAt('review-places', 'Each item');
  await app.tap('Cancel');
  await app.tap('Back');

  await app.tap(/^Documents,/);
  await app.tap(/^Select all/);
  await app.tap('Delete selected');
  await app.tap('Confirm');
  await lookAtSheet('summary-trashed', 'Undo');
  await app.tap('Done');
  await app.tap('Back');
  await lookAt('dashboard-trash', /^Last scan/);
  await app.tap(/^Trash, /);
  await lookAt('trash', /30 days left$/);
  await tapFar('Select messages.xml', 'checkbox');
  await look('trash-ticked');
  await app.tap('Delete for good');
  await lookAtSheet('review-from-trash', 'Confirm');
  await app.tap('Cancel');
  await app.tap('Back');
  await app.tap('History', 'tab');
  await tapFar(/^Show the files of Documents/);
  await expect(app.control(/^Restore /)).toBeVisible();
  await look('history-entry');
  await app.tap(/^Restore /);
  await lookAtSheet('summary-restored', 'Done');
  await app.tap('Done');
  await app.tap('Back');
  await app.tap('Storage', 'tab');

  await app.tap(/^Other,/);
  await app.tap(/^Not scanned,/);
  await lookAt('not-scanned', /^Such space/);
  await lookAt('not-scanned-apps', /^These are examples/);
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Free up space');
  await lookAt('suggestions', 'Old chat media');
  for (const name of ['Installers', 'Old chat media']) await app.tap(`Select ${name}`, 'checkbox');
  await app.tap('Delete selected');
  await lookAtSheet('review-grouped', 'Confirm');
  await app.tap('Cancel');
  await lookAt('suggestions-ticked', 'Installers');
  await app.tap('Clear selection');
  await app.tap(/^Old downloads/);
  await lookAt('suggestion', /^Select all/);
  await app.tap('Back');
  await lookAt('suggestions-to-move', /^Moving these/);
  await app.tap(/^Old camera videos/);
  await tapFar(/^Select all/);
  await look('move-ticked');
  await app.tap('Move');
  await lookAtSheet('review-move', 'Confirm');
  await page.evaluate(() => (window.samplePhone.copyingMs = 500));
  await app.tap('Confirm');
  await app.sees(/^About \d+ \w+ left$/);
  await look('moving');
  await page.evaluate(() => (window.samplePhone.copyingMs = 1));
  await expect(app.control('Move back')).toBeVisible({ timeout: 120_000 });
  await look('summary-moved');
  await app.tap('Done');
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('History', 'tab');
  await tapFar(/^Show the files of Old camera videos/);
  await expect(app.control(/^Move \d+ files back/)).toBeVisible();
  await look('history-move');
  await app.tap('Back');
  await app.tap('Storage', 'tab');

  await app.tap('Duplicates');
  await lookAt('duplicates-first', 'Find identical files');
  await app.tap('Scan');
  await expect(app.control('Remove selected')).toBeVisible({ timeout: 120_000 });
  await look('duplicates');
  await tapFar(/^School play/);
  await lookAt('duplicate-group', 'The original · The newest');
  await app.tap('Back');
  await app.tap('Back');

  await app.tap('Heatmap');
  await lookAt('heatmap', 'DCIM');
  await app.tap('Back');
  await app.tap('Empty folders');
  await tapFar('CamScanner', 'checkbox');
  await look('empty-folders');
  await app.tap('Back');
  await app.tap('Cache');
  await app.tap('Clear other apps’ caches');
  await app.tap('Clear');
  await lookAt('cache-dialog', /^Android cleared the caches/);
  await tapFar(/^Telegram/, 'checkbox');
  await look('cache');
  await app.tap('Back');

  await app.tap('Shredder');
  await lookAt('shredder-first', 'Destroy a file');
  await app.chooseToShred('Documents/', 'Passport scan.pdf');
  await lookAt('shredder', 'Passport scan.pdf');
  await app.startShred('3 passes');
  await lookAt('shredder-done', /was overwritten and deleted/);
  await app.chooseToShred('Backups/', 'old-phone.tar.gz');
  await app.startShred('7 passes');
  await lookAt('shredder-running', /^Pass \d\/7/);
  await app.tap('Cancel');
  await app.sees(/partly overwritten/);
  await app.tap('History');
  await lookAt('history', 'Partly overwritten');
  await app.tap('Cleanups', 'radio');
  await lookAt('history-cleanups', /^1 from Movies/);
  await app.tap('Settings', 'tab');
  await app.tap('Limited', 'radio');
  await lookAt('settings', 'Scan depth');
  await lookAt('settings-protected', 'DCIM/Camera');
  await lookAt('settings-end', /^No internet permission/);

  await app.tap('Storage', 'tab');
  await app.breakLists();
  await app.tap('Search all files');
  await lookAt('error', 'Something went wrong');
  await app.mendLists();
  await page.goto(`${app.origin}/settings${query}`);
  await lookAt('settings-errors', /^The last few unexpected errors/);
}
