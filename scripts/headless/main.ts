import { runCommand } from '../lib/command';
import { parseCall } from './parseCall';
import { runCall } from './runCall';

runCommand(async () => {
  console.log(JSON.stringify(await runCall(parseCall(process.argv.slice(2)))));
});
