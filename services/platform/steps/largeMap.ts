import { eachInSteps, type Steps } from './steps';

const PATHS_PER_STEP = 250;
const FIRST_CAPACITY = 2048;
const SHARD_COUNT = 128;

/** From a key's two ends, since paths differ most at their end and file identities at their start. */
function shardOf(key: string): number {
  let hash = 0;
  for (let i = Math.min(8, key.length) - 1; i >= 0; i--) hash = (hash * 31 + key.charCodeAt(i)) | 0;
  for (let i = Math.max(0, key.length - 20); i < key.length; i++)
    hash = (hash * 31 + key.charCodeAt(i)) | 0;
  return (hash ^ (hash >>> 16)) & (SHARD_COUNT - 1);
}

/** A map that grows in small parts. One Map of 100,000 strings holds Hermes for 50 ms as it grows. */
export class LargeMap<Value> {
  private readonly first = new Map<string, Value>();
  private readonly shards: Map<string, Value>[] = [];

  get(key: string): Value | undefined {
    return this.mapFor(key).get(key);
  }

  has(key: string): boolean {
    return this.mapFor(key).has(key);
  }

  set(key: string, value: Value): void {
    this.mapFor(key).set(key, value);
  }

  private mapFor(key: string): Map<string, Value> {
    const { first, shards } = this;
    return first.size < FIRST_CAPACITY || first.has(key)
      ? first
      : (shards[shardOf(key)] ??= new Map());
  }
}

export type PathSet = Pick<Set<string>, 'has'>;

export function* pathSetOf(items: readonly (string | { path: string })[]): Steps<PathSet> {
  const paths = new LargeMap<true>();
  yield* eachInSteps(items, PATHS_PER_STEP, item =>
    paths.set(typeof item === 'string' ? item : item.path, true)
  );
  return paths;
}
