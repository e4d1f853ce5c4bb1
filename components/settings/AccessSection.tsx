import type { ReactElement } from 'react';

import { manualSteps } from '@/components/access/AccessHelp';
import { Banner } from '@/components/ui/Banner';
import { Footnote, RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAccess } from '@/hooks/useAccess';
import { useSystemPage } from '@/hooks/useSystemPage';

export function AccessSection(): ReactElement {
  const { isGranted, usesAllFilesAccess } = useAccess();
  const page = useSystemPage('access');
  return (
    <Section label="Privacy">
      <RowGroup>
        <Row
          icon={
            isGranted
              ? { icon: 'lock-open-outline', tone: 'green' }
              : { icon: 'lock-closed-outline', tone: 'red' }
          }
          title="Storage access"
          lines={["Change it in Android's Settings"]}
          value={isGranted ? 'Granted' : 'Not granted'}
          onPress={page.open}
        />
      </RowGroup>
      <Banner message={page.isMissing && manualSteps(usesAllFilesAccess)} />
      <Footnote>
        No internet permission, no account and no analytics. Nothing leaves this phone.
      </Footnote>
    </Section>
  );
}
