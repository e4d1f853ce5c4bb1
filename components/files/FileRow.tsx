import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TickBox } from '@/components/ui/CheckRow';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import type { FileSelection } from '@/hooks/useFileSelection';
import { useTextRoom } from '@/hooks/useTextRoom';
import { usePathFormat } from '@/hooks/useVolume';
import { originalNameOf, visibilityOf } from '@/services/categories/visibility';
import { nameOf, parentOf } from '@/services/device/paths';
import { formatBytes, formatDate } from '@/services/format/format';
import { space } from '@/theme/layout';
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
  const [isOpen, setIsOpen] = useRecyclingState(false, [file.path]);
  const { isCramped } = useTextRoom();
  const formatPath = usePathFormat();
  const name = originalNameOf(nameOf(file.path));
  const isTrashed = visibilityOf(nameOf(file.path)) === 'trashed';
  const isTicked = selection.has(file);

  return (
    <View>
      <View style={styles.line}>
        <Tappable
          role="checkbox"
          aria-checked={isTicked}
          label={`Select ${name}`}
          onPress={() => selection.toggle(file)}
          style={styles.tick}
        >
          <TickBox isTicked={isTicked} />
        </Tappable>
        <Row
          clamp
          title={name}
          lines={[
            `${formatBytes(file.sizeBytes)} · ${formatDate(file.modifiedAt)}`,
            !isInItsFolder && formatPath(parentOf(file.path)),
          ]}
          leading={!isCramped && <Thumbnail file={file} />}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />}
          onPress={() => setIsOpen(!isOpen)}
          control={{
            'aria-expanded': isOpen,
            accessibilityHint: isTrashed ? 'In trash' : undefined,
          }}
          style={styles.row}
        >
          {isTrashed && <Tag tone="grey" title="In trash" />}
          {children}
        </Row>
      </View>
      {isOpen && <FileActions file={file} isInItsFolder={isInItsFolder} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  tick: { alignItems: 'center', justifyContent: 'center', paddingLeft: space.tight },
  row: { flex: 1, paddingLeft: 0 },
});
