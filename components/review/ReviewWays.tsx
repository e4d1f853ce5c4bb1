import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { CheckRow } from '@/components/ui/CheckRow';
import { RadioRows } from '@/components/ui/RadioRows';
import { useReviewState } from '@/hooks/useReview';
import { useTextRoom } from '@/hooks/useTextRoom';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { joinSentences } from '@/locales/phrases';
import type { Review } from '@/services/operations/selection/review';

const NAMED_FOLDERS = 3;
const STAKES = ['camera', 'backup', 'synced'] as const;

/** The choice of action, and what the chosen one puts at stake. */
export function ReviewWays({ review }: { review: Review }): ReactElement {
  const t = useWords();
  const formatPath = usePathFormat();
  const { action, ways, takesEmptiedFolders } = useReviewState(review);
  const { stakes, emptiedFolders, overview } = ways;
  // To a sync app, a file that goes to the trash has gone too.
  const warnings = STAKES.filter(
    stake => stakes?.[stake] && (action === 'delete' || stake === 'synced')
  ).map(stake => t(`review.stakes.${stake}`, { count: stakes?.[stake] ?? 0 }));
  const options = [
    { value: 'trash', title: t('review.ways.trash'), note: t('review.ways.trashNote') },
    {
      value: 'delete',
      title: t('review.ways.delete'),
      note: t('review.ways.deleteNote', { size: formatBytes(overview.bytes) }),
      tone: 'red',
    },
  ] as const;
  const trashedCount = overview.fileCount - ways.untrashedOverview.fileCount;
  const isGrave = action === 'delete' && warnings.length > 0;
  // On a short screen, Confirm can be tapped while what lies under the ways is out of view.
  const warnsFirst = useTextRoom().isShort && isGrave;
  const warning = (
    <Banner
      kind={isGrave ? 'error' : 'note'}
      message={joinSentences([
        ...warnings,
        action === 'delete' && t('review.permanent'),
        action === 'trash' &&
          trashedCount > 0 &&
          t('review.someStayInTrash', { count: trashedCount }),
      ])}
    />
  );
  return (
    <>
      {warnsFirst && warning}
      {review.canTrash && (
        <RadioRows
          label={t('review.ways.label')}
          options={options}
          value={action}
          onChange={chosen => review.choose({ action: chosen })}
        />
      )}
      {!warnsFirst && warning}
      {action === 'delete' && emptiedFolders.length > 0 && (
        <CheckRow
          isTicked={takesEmptiedFolders}
          onPress={() => review.choose({ takesEmptiedFolders: !takesEmptiedFolders })}
          title={t('review.takeFolders', { count: emptiedFolders.length })}
          lines={emptiedFolders.slice(0, NAMED_FOLDERS).map(formatPath)}
          style={styles.folders}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ folders: { paddingHorizontal: 0, paddingVertical: 0 } });
