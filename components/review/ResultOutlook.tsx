import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LIST_ICONS } from '@/components/icons';
import { Bar } from '@/components/ui/Bar';
import { Section } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { FLUSH_ROW, Row } from '@/components/ui/Row';
import { useSuggestionTotals } from '@/hooks/useFileList';
import { usePalette } from '@/hooks/usePalette';
import { closeSheet } from '@/hooks/useReview';
import { useTrashTotal } from '@/hooks/useTrash';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { volumeNameOf } from '@/locales/phrases';
import type { OperationResult } from '@/services/operations/runner/account';

export function FreeSpace({
  volumeId,
  before,
  after,
}: OperationResult['freeSpace'][number]): ReactElement | null {
  const t = useWords();
  const { unscanned, tones } = usePalette();
  const volume = useVolume().mounted.find(({ id }) => id === volumeId);
  if (!volume) return null;
  const { totalBytes } = volume.capacity;
  return (
    <Section label={volumeNameOf(volume)}>
      <Bar
        height={16}
        segments={[
          { share: 1 - Math.max(before, after) / totalBytes, color: unscanned },
          {
            share: Math.abs(after - before) / totalBytes,
            color: tones[after < before ? 'amber' : 'green'].solid,
          },
        ]}
      />
      <Figures
        figures={[
          [t('review.result.freeBefore'), formatBytes(before)],
          [t('review.result.freeNow'), formatBytes(after)],
        ]}
      />
    </Section>
  );
}

/** Where more space can be freed. */
export function NextSteps(): ReactElement | null {
  const t = useWords();
  const steps = [
    { href: '/trash', icon: LIST_ICONS.trash, title: t('trash.title'), total: useTrashTotal() },
    {
      href: '/suggestion',
      icon: { icon: 'bulb-outline', tone: 'amber' },
      title: t('suggestions.title'),
      total: useSuggestionTotals()?.overall,
    },
  ] as const;
  if (!steps.some(({ total }) => total?.fileCount)) return null;
  return (
    <Section label={t('review.result.next')}>
      {steps.map(({ href, icon, title, total }) =>
        total?.fileCount ? (
          <Row
            key={href}
            icon={icon}
            title={title}
            lines={[t('common.files', { count: total.fileCount })]}
            value={formatBytes(total.bytes)}
            style={FLUSH_ROW}
            onPress={() => {
              closeSheet();
              // With only the tabs open, `dismissTo` would replace them.
              if (router.canDismiss()) router.dismissTo(href);
              else router.push(href);
            }}
          />
        ) : null
      )}
    </Section>
  );
}
