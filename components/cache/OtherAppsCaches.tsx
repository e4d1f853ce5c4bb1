import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppCacheDialog } from '@/hooks/useCache';
import { formatBytes } from '@/locales/format';
import { REASONS } from '@/services/platform/errors/reasons';
import type { AppCacheOutcome } from '@/services/tools/cache/appCaches';

const PROTECTED = 'These caches lie in Android/data, and you protected that or a folder in it.';

function wordsFor({ answer, freeBytesChange }: AppCacheOutcome): string {
  const change =
    freeBytesChange > 0
      ? `Free space grew by ${formatBytes(freeBytesChange)}.`
      : 'Free space did not grow.';
  return {
    cleared: `Android cleared the caches. ${change}`,
    failed: `Android could not clear them all. ${change}`,
    cancelled: 'Nothing was cleared.',
    unavailable:
      'This phone has no such dialog. Clear each app’s cache in Android’s Settings, under Apps.',
  }[answer];
}

/** For Android 11 and later, where these caches are closed to this app. */
export function OtherAppsCaches({ onCleared }: { onCleared(): void }): ReactElement {
  const { open, isOpen, outcome, refusal } = useAppCacheDialog(onCleared);
  return (
    <Card>
      <Text variant="caption">
        Android keeps most apps’ caches closed to this app, but can clear those on shared storage
        itself. It asks you first.
      </Text>
      <Button kind="soft" title="Clear other apps’ caches" disabled={isOpen} onPress={open} />
      <Banner
        kind={outcome?.answer === 'cleared' ? 'success' : 'note'}
        message={outcome && wordsFor(outcome)}
      />
      <Banner message={refusal && (refusal === 'PROTECTED' ? PROTECTED : `${REASONS[refusal]}.`)} />
    </Card>
  );
}
