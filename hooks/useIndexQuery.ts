import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { CancelledError } from '@/services/platform/errors/reasons';
import { runSteps, type Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import type { QueryContext } from '@/services/storage/query/fileFilter';

import { services } from './appServices';
import { useShownScan } from './useScan';
import { useVolume } from './useVolume';

export type Derivation<Result> = (index: FileIndex, context: QueryContext) => Steps<Result>;

const identityKeys = new WeakMap<object, number>();
let keyCount = 0;

/** Stands for a large object in a query's key, which is compared as JSON. */
export function identityKeyOf(value: object | undefined): number | undefined {
  if (value && !identityKeys.has(value)) identityKeys.set(value, keyCount++);
  return value && identityKeys.get(value);
}

/**
 * Something derived from the shown index, and derived again whenever that or `key` changes.
 * Nothing is derived while `derivation` is null.
 */
export function useIndexQuery<Result>(
  key: unknown[],
  derivation: Derivation<Result> | null
): { data: Result | undefined } {
  const { id, root } = useVolume().volume;
  const { index, revision } = useShownScan();
  const protectedPaths = useStore(
    services.protectedFolders.state,
    useShallow(() => services.protectedFolders.pathsOn(id))
  );
  const { data } = useQuery({
    queryKey: [id + root, revision, protectedPaths, ...key],
    async queryFn({ signal }) {
      if (!index || !derivation) throw new CancelledError();
      return runSteps(derivation(index, { now: Date.now(), protectedPaths }), async () => {
        await services.device.pause();
        if (signal.aborted) throw new CancelledError();
      });
    },
    enabled: index !== null && derivation !== null,
    // The rows stay while they are worked out again, but never for another volume.
    placeholderData: (previous, query) => (query?.queryKey[0] === id + root ? previous : undefined),
    gcTime: 0,
    structuralSharing: false,
    throwOnError: error => !(error instanceof CancelledError),
  });
  return { data: index ? data : undefined };
}
