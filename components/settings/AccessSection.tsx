import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { manualSteps } from '@/components/access/AccessHelp';
import { Banner } from '@/components/ui/Banner';
import { Footnote, RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { services } from '@/hooks/appServices';
import { useAccess } from '@/hooks/useAccess';

export function AccessSection(): ReactElement {
  const { isGranted } = useAccess();
  const page = useMutation({ mutationFn: () => services.access.openSettings() });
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
          onPress={() => page.mutate()}
        />
      </RowGroup>
      <Banner message={page.data === false && manualSteps()} />
      <Footnote>
        No internet permission, no account and no analytics. Nothing leaves this phone.
      </Footnote>
    </Section>
  );
}
