import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BARRIER_ICONS } from '@/components/icons';
import { ProtectedBadge } from '@/components/protection/ProtectedBadge';
import { trashMarkOf } from '@/components/trash/trashMark';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { BESIDE_TICK, WithTick } from '@/components/ui/WithTick';
import type { FileSelection } from '@/hooks/useList';
import { usePalette } from '@/hooks/usePalette';
import { useBarrierAt } from '@/hooks/useProtection';
import { useTextRoom } from '@/hooks/useTextRoom';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { formatFileDate, joinFacts } from '@/locales/phrases';
import { canBeRestored } from '@/services/operations/plan/trashed';
import { nameOf, parentOf } from '@/services/platform/device/paths';
import { originalNameOf } from '@/services/storage/categories/visibility';
import type { FileEntry } from '@/types/storage';

import { FileActions } from './FileActions';
import { ThumbnailButton } from './Thumbnail';

interface Props {
  file: FileEntry;
  selection: FileSelection;
  /** In a folder's own list, the folder goes without saying. */
  isInItsFolder?: boolean;
  isFocused: boolean;
  onView(): void;
  children?: ReactNode;
}

/** A tick box, a picture that opens the viewer, and a row that unfolds the file's actions. */
export function FileRow({
  file,
  selection,
  isInItsFolder = false,
  isFocused,
  onView,
  children,
}: Props): ReactElement {
  const { tint } = usePalette().tones.green;
  const { isCramped } = useTextRoom();
  const t = useWords();
  const [isOpen, setIsOpen] = useRecyclingState(false, [file.path]);
  const formatPath = usePathFormat();
  const name = originalNameOf(nameOf(file.path));
  const trashMark = trashMarkOf(file.path, useVolume().mounted);
  const barrier = useBarrierAt(file.path);
  const isProtected = barrier === 'protected';
  const facts = [
    formatBytes(file.sizeBytes),
    formatFileDate(file),
    !isInItsFolder && nameOf(formatPath(parentOf(file.path))),
  ];

  return (
    <View style={isFocused && { backgroundColor: tint }}>
      <WithTick
        label={t('files.select', { name })}
        isTicked={selection.tickOf(file)}
        onToggle={() => selection.toggle(file)}
        instead={barrier && <Icon name={BARRIER_ICONS[barrier]} />}
        picture={<ThumbnailButton file={file} onPress={onView} />}
      >
        <Row
          clamp
          title={name}
          lines={isCramped ? facts : [joinFacts(facts, 'dot')]}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />}
          onPress={() => setIsOpen(!isOpen)}
          control={{
            'aria-expanded': isOpen,
            accessibilityHint:
              joinFacts([isProtected && t('common.protected'), trashMark]) || undefined,
          }}
          style={BESIDE_TICK}
        >
          {trashMark && <Badge tone="grey" title={trashMark} />}
          {isProtected && <ProtectedBadge />}
          {children}
        </Row>
      </WithTick>
      {isOpen && (
        <FileActions
          file={file}
          isInItsFolder={isInItsFolder}
          isInTrash={trashMark !== null}
          onRestore={
            barrier !== 'readOnly' && canBeRestored(file) ? () => selection.restore(file) : null
          }
          onDelete={barrier ? null : () => selection.review(file)}
        />
      )}
    </View>
  );
}
