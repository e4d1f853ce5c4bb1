import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Card, Footnote, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useErrorReport } from '@/hooks/useErrorLog';
import { useWords } from '@/hooks/useWords';

export function ErrorSection(): ReactElement {
  const t = useWords();
  const { text, errorCount, share, clear } = useErrorReport();
  return (
    <Section label={t('settings.errors.title')}>
      <Card>
        <Text variant="caption">{text}</Text>
        {errorCount > 0 && (
          <ButtonRow>
            <Button grow kind="soft" title={t('settings.errors.share')} onPress={share} />
            <Button grow kind="soft" title={t('settings.errors.clear')} onPress={clear} />
          </ButtonRow>
        )}
      </Card>
      <Footnote>{errorCount > 0 ? t('settings.errors.some') : t('settings.errors.none')}</Footnote>
    </Section>
  );
}
