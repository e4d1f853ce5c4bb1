import { Redirect } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { MoveBackButton } from '@/components/move/MoveBackButton';
import { RestoreButton } from '@/components/trash/RestoreButton';
import { Banner } from '@/components/ui/Banner';
import { ButtonRow } from '@/components/ui/Button';
import { Footnote, RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { useReceipt } from '@/hooks/useReceipt';
import { restore } from '@/hooks/useReview';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { receiptLimitOf } from '@/services/operations/history/receipts';

import { cleanupWordsOf } from './entryWords';
import { ReceiptRow } from './ReceiptRow';

/** One History entry with its files. */
export function ReceiptScreen({ jobId }: { jobId: string }): ReactElement {
  const t = useWords();
  const formatPath = usePathFormat();
  const { mounted } = useVolume();
  const { job, files, trashed, stillMoved } = useReceipt(jobId);
  const trashedPaths = useMemo(
    () => trashed && new Set(trashed.map(({ path }) => path)),
    [trashed]
  );
  if (!job) return <Redirect href="/history" />;
  const { icon, title, lines } = cleanupWordsOf(job, formatPath, mounted);
  const isTrash = job.action === 'trash';

  return (
    <ListScreen
      title={title}
      items={files ?? []}
      keyOf={file => file.path}
      renderRow={file => (
        <ReceiptRow
          file={file}
          wasDeleted={job.action === 'delete'}
          isStillInTrash={isTrash ? trashedPaths?.has(file.path) : undefined}
        />
      )}
      below={files && <Footnote>{t('history.receipt.kept')}</Footnote>}
      footer={
        stillMoved?.length ? (
          <MoveBackButton
            title={t('move.backAll', { count: stillMoved.length })}
            moved={stillMoved}
            subject={job.subject}
          />
        ) : (
          trashed &&
          trashed.length > 0 && (
            <ButtonRow>
              <RestoreButton
                title={t('history.receipt.restore', { count: trashed.length })}
                onPress={() => restore(trashed, job.subject)}
              />
            </ButtonRow>
          )
        )
      }
    >
      <RowGroup>
        <Row icon={icon} title={title} lines={lines} />
      </RowGroup>
      <Banner message={isTrash && trashed === null && t('history.receipt.needsScan')} />
      {stillMoved?.length === 0 && <Footnote>{t('move.noneLeft')}</Footnote>}
      {isTrash && trashed?.length === 0 && <Footnote>{t('history.receipt.noneInTrash')}</Footnote>}
      <Banner
        message={
          files &&
          job.receipt?.isWhole === false &&
          t('history.receipt.partial', { total: receiptLimitOf(job) })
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
