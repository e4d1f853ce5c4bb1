import { useState, type ReactElement } from 'react';

import { ALL_CLEAR_ICON } from '@/components/icons';
import { ReadOnlyNote } from '@/components/protection/ReadOnlyNote';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Figures } from '@/components/ui/Figures';
import { ListScreen, Screen } from '@/components/ui/Screen';
import { Viewer } from '@/components/viewer/Viewer';
import { useDuplicateReview, useDuplicates } from '@/hooks/useDuplicates';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatCount } from '@/locales/format';
import { reasonAlone } from '@/locales/phrases';
import { isKept, reclaimableBytesOf } from '@/services/tools/duplicates/groups';
import type { FileEntry } from '@/types/storage';

import { CopyRow } from './CopyRow';
import { DuplicateSelectionBar } from './DuplicateSelectionBar';

export function DuplicateGroupScreen({ groupId }: { groupId: string }): ReactElement {
  const t = useWords();
  const { result, keepRule, refusal, setMark } = useDuplicates();
  const { isReadOnly } = useVolume().volume;
  const review = useDuplicateReview(groupId);
  const [viewed, setViewed] = useState<FileEntry | null>(null);
  const group = result?.groups.find(({ id }) => id === groupId);

  if (!group) {
    return (
      <Screen title={t('duplicates.group.title')}>
        <EmptyState
          icon={ALL_CLEAR_ICON}
          title={t('duplicates.group.emptyTitle')}
          body={t('duplicates.group.emptyBody')}
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('duplicates.group.title')}
      footer={
        !isReadOnly && <DuplicateSelectionBar groups={[group]} groupId={groupId} rule={keepRule} />
      }
      items={group.copies}
      keyOf={copy => copy.path}
      renderRow={copy => (
        <CopyRow
          copy={copy}
          rule={keepRule}
          refusal={refusal?.path === copy.path && refusal.message}
          onView={() => setViewed(copy)}
          onMark={isReadOnly ? null : keeps => setMark(groupId, copy.path, keeps)}
        />
      )}
    >
      <ReadOnlyNote />
      <Card>
        <Figures
          figures={[
            [t('duplicates.group.copies'), formatCount(group.copies.length)],
            [t('duplicates.group.each'), formatBytes(group.sizeBytes)],
            [t('duplicates.group.reclaimable'), formatBytes(reclaimableBytesOf(group, keepRule))],
          ]}
        />
      </Card>
      <Banner message={group.isLeftOut && t('duplicates.group.leftOut')} />
      {viewed && (
        <Viewer
          first={viewed}
          reel={{
            files: group.copies,
            isMarked: copy => !isReadOnly && !isKept(copy, keepRule),
            mark: (copies, isMarked) =>
              copies.forEach(({ path }) => setMark(groupId, path, !isMarked)),
          }}
          marked={{
            fileCount: isReadOnly ? 0 : group.fates[keepRule].spare.length,
            bytes: reclaimableBytesOf(group, keepRule),
          }}
          refusalFor={copy =>
            isKept(copy, keepRule) &&
            group.fates[keepRule].spare.length === group.copies.length - 1 &&
            reasonAlone('LAST_COPY')
          }
          onReview={review}
          onClose={() => setViewed(null)}
        />
      )}
    </ListScreen>
  );
}
