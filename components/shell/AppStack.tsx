import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ReviewSheet } from '@/components/review/ReviewSheet';
import { useAccess } from '@/hooks/useAccess';
import { usePalette } from '@/hooks/usePalette';
import { useShredNotice } from '@/hooks/useShredder';
import { useForgetFailuresOnReturn, useLeaveScreensWithVolume } from '@/hooks/useVolume';

const ROUTES_PAST_THE_GATE = [
  '(tabs)',
  'category/[id]',
  'suggestion/index',
  'suggestion/[id]',
  'files',
  'new',
  'not-scanned',
  'saved/[id]',
  'trash',
  'cleanup/[id]',
  'folder',
  'duplicates/index',
  'duplicates/[id]',
  'heatmap',
  'empty-folders',
  'cache',
  'shredder',
];

export function AppStack(): ReactElement {
  const { background } = usePalette();
  const { isPastGate } = useAccess();

  useLeaveScreensWithVolume();
  useForgetFailuresOnReturn();
  useShredNotice();

  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }}>
        <Stack.Protected guard={isPastGate}>
          {ROUTES_PAST_THE_GATE.map(name => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isPastGate}>
          <Stack.Screen name="gate" />
        </Stack.Protected>
      </Stack>
      <ReviewSheet />
    </>
  );
}
