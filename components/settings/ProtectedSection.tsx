import type { ReactElement } from 'react';

import { PROTECTED_ICON } from '@/components/icons';
import { ProtectionProblem } from '@/components/protection/ProtectionProblem';
import { IconButton } from '@/components/ui/Button';
import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { openFolderList } from '@/hooks/useFolderTrail';
import { useProtection } from '@/hooks/useProtection';
import { useVolume } from '@/hooks/useVolume';

export function ProtectedSection(): ReactElement {
  const { folders, unprotect } = useProtection();
  const { volume, mounted } = useVolume();
  return (
    <Section label="Protected folders">
      <ProtectionProblem />
      <RowGroup>
        {folders.map(folder => {
          const where = mounted.find(({ id }) => id === folder.volumeId)?.label;
          const name = folder.path || 'Everything';
          return (
            <Row
              key={`${folder.volumeId}/${folder.path}`}
              icon={PROTECTED_ICON}
              title={name}
              lines={[where ? `On ${where}` : 'On a card or drive that is not here now']}
              trailing={
                <IconButton
                  icon="close"
                  label={`Stop protecting ${name}`}
                  onPress={() => unprotect(folder)}
                />
              }
            />
          );
        })}
        <Row
          icon={{ icon: 'add-outline', tone: PROTECTED_ICON.tone }}
          title="Protect a folder"
          lines={['Open it and tap the shield. No tool then removes anything in it.']}
          onPress={() => openFolderList(volume.root)}
        />
      </RowGroup>
    </Section>
  );
}
