import { parseCall } from './parseCall';
import { runJob } from './runJob';
import { runCommand } from '../lib/command';

runCommand(async () => {
  console.log(JSON.stringify(await runJob(parseCall(process.argv.slice(2)))));
});
