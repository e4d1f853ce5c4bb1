import { runCommand } from './lib/command';
import { serveApp } from './lib/serveApp';

runCommand(async () => {
  const { origin } = await serveApp();
  const url = `${origin}/?filling`;
  console.log(`The demo runs on a sample phone in memory, and touches none of your files.`);
  console.log(`Open ${url} (Ctrl+C stops it).`);
  const { default: open } = await import('open');
  // With no browser to open, the address above is enough.
  await open(url).then(
    opener => opener.on('error', () => {}),
    () => {}
  );
});
