import { runCommand } from '../lib/command';
import { parseCall } from './parseCall';
import { runJob } from './runJob';

runCommand(async () => {
  console.log(JSON.stringify(await runJob(parseCall(process.argv.slice(2)))));
});
