import { router, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { ReviewSheet } from '@/components/review/ReviewSheet';
import { services } from '@/hooks/appServices';
import { useAccess } from '@/hooks/useAccess';
import { usePalette } from '@/hooks/usePalette';
import { closeReview } from '@/hooks/useReview';

const ROUTES_PAST_THE_GATE = [
  '(tabs)',
  'category/[id]',
  'suggestion/[id]',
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
  const { isGranted, isPastGate } = useAccess();

  useEffect(() => {
    if (!isGranted) closeReview();
  }, [isGranted]);

  // When a card is pulled, its screens must not carry on over another volume.
  useEffect(
    () =>
      services.volumes.state.subscribe((now, before) => {
        if (now.selectedId !== before.selectedId && router.canDismiss()) router.dismissAll();
      }),
    []
  );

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
      {isGranted && <ReviewSheet />}
    </>
  );
}
