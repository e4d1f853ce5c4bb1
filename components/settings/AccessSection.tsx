import type { ReactElement } from 'react';

import { manualSteps } from '@/components/access/AccessHelp';
import { Banner } from '@/components/ui/Banner';
import { Footnote, RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAccess } from '@/hooks/useAccess';
import { useSystemPage } from '@/hooks/useSystemPage';
import { useWords } from '@/hooks/useWords';

export function AccessSection(): ReactElement {
  const t = useWords();
  const { isGranted, usesAllFilesAccess } = useAccess();
  const page = useSystemPage('access');
  return (
    <Section label={t('settings.privacy.title')}>
      <RowGroup>
        <Row
          icon={
            isGranted
              ? { icon: 'lock-open-outline', tone: 'green' }
              : { icon: 'lock-closed-outline', tone: 'red' }
          }
          title={t('settings.privacy.access')}
          lines={[t('settings.privacy.accessHint')]}
          value={isGranted ? t('settings.privacy.granted') : t('settings.privacy.notGranted')}
          onPress={page.open}
        />
      </RowGroup>
      <Banner message={page.isMissing && manualSteps(t, usesAllFilesAccess)} />
      <Footnote>{t('settings.privacy.promise')}</Footnote>
    </Section>
  );
}
