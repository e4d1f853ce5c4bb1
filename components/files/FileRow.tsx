import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BARRIER_ICONS } from '@/components/icons';
import { ProtectedBadge } from '@/components/protection/ProtectedBadge';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { BESIDE_TICK, WithTick } from '@/components/ui/WithTick';
import type { FileSelection } from '@/hooks/useList';
import { useBarrierAt } from '@/hooks/useProtection';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatDate } from '@/locales/format';
import { joinFacts } from '@/locales/phrases';
import { nameOf, parentOf } from '@/services/platform/device/paths';
import { originalNameOf, visibilityOf } from '@/services/storage/categories/visibility';
import type { FileEntry } from '@/types/storage';

import { FileActions } from './FileActions';
import { Thumbnail } from './Thumbnail';

interface Props {
  file: FileEntry;
  selection: FileSelection;
  /** In a folder's own list, the folder goes without saying. */
  isInItsFolder?: boolean;
  children?: ReactNode;
}

/** A tick box, and a row that unfolds the file's actions. */
export function FileRow({ file, selection, isInItsFolder = false, children }: Props): ReactElement {
  const t = useWords();
  const [isOpen, setIsOpen] = useRecyclingState(false, [file.path]);
  const formatPath = usePathFormat();
  const name = originalNameOf(nameOf(file.path));
  const isTrashed = visibilityOf(nameOf(file.path)) === 'trashed';
  const barrier = useBarrierAt(file.path);
  const isProtected = barrier === 'protected';

  return (
    <View>
      <WithTick
        label={t('files.select', { name })}
        isTicked={selection.tickOf(file)}
        onToggle={() => selection.toggle(file)}
        instead={barrier && <Icon name={BARRIER_ICONS[barrier]} />}
      >
        <Row
          clamp
          title={name}
          lines={[
            joinFacts([formatBytes(file.sizeBytes), formatDate(file.modifiedAt)], 'dot'),
            !isInItsFolder && formatPath(parentOf(file.path)),
          ]}
          picture={<Thumbnail file={file} />}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />}
          onPress={() => setIsOpen(!isOpen)}
          control={{
            'aria-expanded': isOpen,
            accessibilityHint: isProtected
              ? t('common.protected')
              : isTrashed
                ? t('files.inTrash')
                : undefined,
          }}
          style={BESIDE_TICK}
        >
          {isTrashed && <Badge tone="grey" title={t('files.inTrash')} />}
          {isProtected && <ProtectedBadge />}
          {children}
        </Row>
      </WithTick>
      {isOpen && (
        <FileActions
          file={file}
          isInItsFolder={isInItsFolder}
          onDelete={barrier ? null : () => selection.review(file)}
        />
      )}
    </View>
  );
}
