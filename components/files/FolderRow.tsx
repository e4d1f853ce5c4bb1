import type { ReactElement, ReactNode } from 'react';

import { BARRIER_ICONS, FOLDER_ICON } from '@/components/icons';
import { ProtectedBadge } from '@/components/protection/ProtectedBadge';
import { Icon, IconSquare } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { BESIDE_TICK, WithTick } from '@/components/ui/WithTick';
import type { FileSelection } from '@/hooks/useList';
import { useBarrierAt } from '@/hooks/useProtection';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { joinFacts } from '@/locales/phrases';
import { nameOf } from '@/services/platform/device/paths';
import type { FolderNode } from '@/services/storage/fileIndex/folderNode';

import { ROW_PICTURE_SIZE } from './Thumbnail';

interface Props {
  folder: FolderNode;
  selection: FileSelection;
  onOpen(): void;
  children?: ReactNode;
}

export function FolderRow({ folder, selection, onOpen, children }: Props): ReactElement {
  const t = useWords();
  const { path, unread, sizeBytes, itemCount } = folder;
  const barrier = useBarrierAt(path);
  const isProtected = barrier === 'protected';
  return (
    <WithTick
      label={t('files.selectFolder', { name: nameOf(path) })}
      isTicked={selection.tickOf(folder)}
      onToggle={() => selection.toggle(folder)}
      instead={
        (barrier || unread) && <Icon name={barrier ? BARRIER_ICONS[barrier] : 'remove-outline'} />
      }
    >
      <Row
        clamp
        picture={<IconSquare {...FOLDER_ICON} size={ROW_PICTURE_SIZE} />}
        title={nameOf(path)}
        lines={[
          unread
            ? t(`files.unread.${unread}`)
            : joinFacts([formatBytes(sizeBytes), t('common.items', { count: itemCount })], 'dot'),
          folder.unmeasuredCount > 0 &&
            t('notScanned.unmeasured', { count: folder.unmeasuredCount }),
        ]}
        control={{ accessibilityHint: isProtected ? t('common.protected') : undefined }}
        onPress={onOpen}
        style={BESIDE_TICK}
      >
        {isProtected && <ProtectedBadge />}
        {children}
      </Row>
    </WithTick>
  );
}
