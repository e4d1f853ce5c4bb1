import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppCacheDialog } from '@/hooks/useCache';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { joinSentences, reasonAlone } from '@/locales/phrases';
import type { AppCacheOutcome } from '@/services/tools/cache/appCaches';

function wordsFor(t: TFunction, { answer, freeBytesChange }: AppCacheOutcome): string {
  const outcome = t(`cache.otherApps.answers.${answer}`);
  if (answer === 'cancelled' || answer === 'unavailable') return outcome;
  return joinSentences([
    outcome,
    freeBytesChange > 0
      ? t('cache.otherApps.grew', { size: formatBytes(freeBytesChange) })
      : t('cache.otherApps.didNotGrow'),
  ]);
}

/** For Android 11 and later, where these caches are closed to this app. */
export function OtherAppsCaches({ onCleared }: { onCleared?(): void }): ReactElement {
  const t = useWords();
  const { open, isOpen, outcome, refusal } = useAppCacheDialog(onCleared);
  return (
    <Card>
      <Text variant="caption">{t('cache.otherApps.intro')}</Text>
      <Button kind="soft" title={t('cache.otherApps.clear')} disabled={isOpen} onPress={open} />
      <Banner
        kind={outcome?.answer === 'cleared' ? 'success' : 'note'}
        message={outcome && wordsFor(t, outcome)}
      />
      <Banner
        message={
          refusal &&
          (refusal === 'PROTECTED' ? t('cache.otherApps.protected') : reasonAlone(refusal))
        }
      />
    </Card>
  );
}
