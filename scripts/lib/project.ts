import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

/** npm runs every script from here. The timed ones are bundled, and so have no `__dirname`. */
export const PROJECT_ROOT = process.cwd();

export function projectPath(...segments: string[]): string {
  return path.join(PROJECT_ROOT, ...segments);
}

/** Every file at or under the given project paths, sorted. */
export function filesUnder(...paths: string[]): string[] {
  return paths
    .map(relative => projectPath(relative))
    .flatMap(top =>
      fs.statSync(top).isDirectory()
        ? fs
            .readdirSync(top, { recursive: true, encoding: 'utf8' })
            .map(name => path.join(top, name))
        : [top]
    )
    .filter(file => fs.statSync(file).isFile())
    .sort();
}

/** The folder that `build` made from these inputs. It is built again only when one changes. */
export function cachedBuild(name: string, inputs: string[], build: (out: string) => void): string {
  const hash = createHash('sha256');
  for (const file of inputs) hash.update(file).update(fs.readFileSync(file));
  const home = projectPath('.cache', name);
  const finished = path.join(home, hash.digest('hex').slice(0, 16));
  if (fs.existsSync(finished)) return finished;

  fs.rmSync(home, { recursive: true, force: true });
  const unfinished = path.join(home, 'building');
  fs.mkdirSync(unfinished, { recursive: true });
  build(unfinished);
  fs.renameSync(unfinished, finished);
  return finished;
}
