import type { ReactElement } from 'react';

import { ROW_PICTURE_SIZE, Thumbnail } from '@/components/files/Thumbnail';
import { KIND_ICONS } from '@/components/icons';
import { trashMarkOf } from '@/components/trash/trashMark';
import { Badge } from '@/components/ui/Badge';
import { IconSquare } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { formatFileDate, joinFacts } from '@/locales/phrases';
import { nameOf, parentOf } from '@/services/platform/device/paths';
import { kindOf } from '@/services/storage/categories/fileKinds';
import { originalNameOf } from '@/services/storage/categories/visibility';
import type { FileEntry } from '@/types/storage';

interface Props {
  file: FileEntry;
  wasDeleted: boolean;
  /** Undefined when it was not trashed, or no scan can tell. */
  isStillInTrash: boolean | undefined;
}

export function ReceiptRow({ file, wasDeleted, isStillInTrash }: Props): ReactElement {
  const t = useWords();
  const formatPath = usePathFormat();
  const { mounted } = useVolume();
  const name = originalNameOf(nameOf(file.path));
  const hasLeftTrash = isStillInTrash === false;
  const mark = isStillInTrash && trashMarkOf(file.path, mounted);
  return (
    <Row
      title={name}
      lines={[
        joinFacts([formatBytes(file.sizeBytes), formatFileDate(file)], 'dot'),
        formatPath(parentOf(file.path)),
        hasLeftTrash && t('history.receipt.leftTrash'),
      ]}
      picture={
        // Another file may lie at its path by now.
        wasDeleted || hasLeftTrash ? (
          <IconSquare {...KIND_ICONS[kindOf(name)]} size={ROW_PICTURE_SIZE} />
        ) : (
          <Thumbnail file={file} />
        )
      }
    >
      {mark && <Badge tone="grey" title={mark} />}
    </Row>
  );
}
