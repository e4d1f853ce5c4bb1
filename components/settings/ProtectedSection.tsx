import type { ReactElement } from 'react';

import { PROTECTED_ICON } from '@/components/icons';
import { ProtectionProblem } from '@/components/protection/ProtectionProblem';
import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { openFolderList } from '@/hooks/useFolderTrail';
import { useForgetEndedOnLeaving, useProtection } from '@/hooks/useProtection';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { comparePaths } from '@/services/platform/device/paths';
import { placeKeyOf } from '@/services/storage/protection/protection';

import { ProtectedRow } from './ProtectedRow';

export function ProtectedSection(): ReactElement {
  const t = useWords();
  const { protections, ended } = useProtection();
  const { volume } = useVolume();
  useForgetEndedOnLeaving();
  const rows = [...protections, ...ended].sort((a, b) =>
    comparePaths(placeKeyOf(a), placeKeyOf(b))
  );
  return (
    <Section label={t('settings.protected.title')}>
      <RowGroup>
        {rows.map(row => (
          <ProtectedRow key={placeKeyOf(row)} protection={row} isEnded={ended.includes(row)} />
        ))}
        <Row
          icon={{ icon: 'add-outline', tone: PROTECTED_ICON.tone }}
          title={t('settings.protected.add')}
          lines={[t('settings.protected.addHint')]}
          onPress={() => openFolderList(volume.root)}
        />
      </RowGroup>
      {/* Below the rows, so that they do not move under a finger when it comes or goes. */}
      <ProtectionProblem />
    </Section>
  );
}
