import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { ROW_PICTURE_SIZE, Thumbnail } from '@/components/files/Thumbnail';
import { KIND_ICONS } from '@/components/icons';
import { RestoreButton } from '@/components/trash/RestoreButton';
import { Banner } from '@/components/ui/Banner';
import { ButtonRow } from '@/components/ui/Button';
import { Footnote, RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconSquare } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { useReceipt } from '@/hooks/useReceipt';
import { restore } from '@/hooks/useReview';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatDate } from '@/locales/format';
import { joinFacts } from '@/locales/phrases';
import { FILES_PER_RECEIPT } from '@/services/operations/history/receipts';
import { nameOf, parentOf } from '@/services/platform/device/paths';
import { kindOf } from '@/services/storage/categories/fileKinds';
import { originalNameOf } from '@/services/storage/categories/visibility';
import type { FileEntry } from '@/types/storage';

import { cleanupWordsOf } from './entryWords';

/** One History entry with its files. */
export function ReceiptScreen({ jobId }: { jobId: string }): ReactElement {
  const t = useWords();
  const formatPath = usePathFormat();
  const { mounted } = useVolume();
  const { job, files, trashed } = useReceipt(jobId);
  if (!job) return <Redirect href="/history" />;
  const { icon, title, lines } = cleanupWordsOf(job, formatPath, mounted);
  const isTrash = job.action === 'trash';

  const renderRow = (file: FileEntry): ReactElement => (
    <Row
      title={originalNameOf(nameOf(file.path))}
      lines={[
        joinFacts([formatBytes(file.sizeBytes), formatDate(file.modifiedAt)], 'dot'),
        formatPath(parentOf(file.path)),
      ]}
      picture={
        // Another file may lie at a deleted one's path by now.
        job.action === 'delete' ? (
          <IconSquare {...KIND_ICONS[kindOf(nameOf(file.path))]} size={ROW_PICTURE_SIZE} />
        ) : (
          <Thumbnail file={file} />
        )
      }
    />
  );

  return (
    <ListScreen
      title={title}
      items={files ?? []}
      keyOf={file => file.path}
      renderRow={renderRow}
      below={files && <Footnote>{t('history.receipt.kept')}</Footnote>}
      footer={
        trashed &&
        trashed.length > 0 && (
          <ButtonRow>
            <RestoreButton
              title={t('history.receipt.restore', { count: trashed.length })}
              onPress={() => restore(trashed, job.subject)}
            />
          </ButtonRow>
        )
      }
    >
      <RowGroup>
        <Row icon={icon} title={title} lines={lines} />
      </RowGroup>
      <Banner message={isTrash && trashed === null && t('history.receipt.needsScan')} />
      {isTrash && trashed?.length === 0 && <Footnote>{t('history.receipt.noneInTrash')}</Footnote>}
      <Banner
        message={
          files &&
          job.receipt?.isWhole === false &&
          t('history.receipt.partial', { total: FILES_PER_RECEIPT })
        }
      />
      {files === null && (
        <EmptyState
          icon={{ icon: 'time-outline', tone: 'grey' }}
          title={t('history.receipt.goneTitle')}
          body={t('history.receipt.goneBody')}
        />
      )}
    </ListScreen>
  );
}
