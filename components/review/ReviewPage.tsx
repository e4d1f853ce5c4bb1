import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/files/Thumbnail';
import { ProtectionProblem } from '@/components/protection/ProtectionProblem';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { Figures } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import { useProtection } from '@/hooks/useProtection';
import { closeSheet, useIsLockHeld, useReviewState } from '@/hooks/useReview';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatCount, quoteName } from '@/locales/format';
import { joinSentences, reasonAlone } from '@/locales/phrases';
import { itemCountOf } from '@/services/operations/plan/plan';
import { canConfirm, type Review } from '@/services/operations/selection/review';
import { isFile, type Item } from '@/services/operations/selection/selection';
import type { FolderTotal } from '@/services/platform/records/schemas';
import { sumOf } from '@/services/platform/sums';
import { corners, space } from '@/theme/layout';

import { folderLineOf } from './folderLines';
import { SheetPage } from './Sheet';

const PATHS_AT_FIRST = 50;
const NAMED_FOLDERS = 5;

function FolderTotals({ folders }: { folders: FolderTotal[] }): ReactElement {
  const t = useWords();
  const formatPath = usePathFormat();
  const rest = folders.slice(NAMED_FOLDERS);
  return (
    <View style={styles.totals}>
      {folders.slice(0, NAMED_FOLDERS).map(folder => (
        <Text key={folder.path}>{folderLineOf(folder, formatPath)}</Text>
      ))}
      {rest.length > 0 && (
        <Text>
          {t('review.fromOtherFolders', {
            files: sumOf(rest, folder => folder.fileCount),
            count: rest.length,
            size: formatBytes(sumOf(rest, folder => folder.bytes)),
          })}
        </Text>
      )}
    </View>
  );
}

interface Props {
  review: Review;
  error: string | null;
  onConfirm(): void;
}

export function ReviewPage({ review, error, onConfirm }: Props): ReactElement {
  const t = useWords();
  const { tint } = usePalette().tones.red;
  const formatPath = usePathFormat();
  const isLockHeld = useIsLockHeld();
  const { problem } = useProtection();
  const state = useReviewState(review);
  const { chosen, overview, isCameraMeant, isConfirming } = state;
  const plan = review.offered;
  const [shownCount, setShownCount] = useState(PATHS_AT_FIRST);
  const items = useMemo(
    (): Item[] => [
      ...plan.files.slice(0, shownCount),
      ...plan.folders.slice(0, Math.max(0, shownCount - plan.files.length)).map(path => ({ path })),
    ],
    [plan, shownCount]
  );
  const count = itemCountOf(chosen);
  const cameraCount = overview?.cameraCount;
  const isHeldBack = isLockHeld || problem === 'unreadable' || isConfirming || !canConfirm(state);

  function renderItem(item: Item): ReactElement {
    const file = isFile(item) ? item : undefined;
    // A folder that is only partly ticked does not go.
    const isTicked = review.selection.tickOf(item) === true;
    const kept = file?.twinOf?.keptCopies[0];
    return (
      <CheckRow
        isTicked={isTicked}
        onPress={() => review.set(item, !isTicked)}
        picture={file && <Thumbnail file={file} />}
        title={formatPath(item.path)}
        lines={[
          file
            ? formatBytes(file.sizeBytes)
            : plan.stayingFolders
              ? t('review.folderOnceEmpty')
              : t('review.emptyFolder'),
          kept && t('review.stays', { path: quoteName(formatPath(kept.path)) }),
        ]}
        style={styles.row}
      />
    );
  }

  return (
    <SheetPage
      title={t('review.title')}
      items={items}
      renderRow={renderItem}
      below={
        items.length < itemCountOf(plan) && (
          <Button
            kind="soft"
            title={t('common.showAll', { total: itemCountOf(plan) })}
            onPress={() => setShownCount(Infinity)}
          />
        )
      }
      overButtons={
        cameraCount ? (
          <CheckRow
            isTicked={isCameraMeant}
            onPress={() => review.setCameraMeant(!isCameraMeant)}
            title={t('review.cameraConsent', { count: cameraCount })}
            style={{ ...styles.row, backgroundColor: tint, borderRadius: corners.card }}
          />
        ) : null
      }
      buttons={
        <>
          <Button grow kind="soft" title={t('common.cancel')} onPress={closeSheet} />
          <Button
            grow
            kind="danger"
            title={t('review.confirm')}
            disabled={isHeldBack}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Figures
        figures={[
          [t('review.itemCaption', { count }), formatCount(count)],
          [t('common.size'), overview ? formatBytes(overview.bytes) : '…'],
        ]}
      />
      <Banner
        message={joinSentences([
          t('review.permanent'),
          Boolean(cameraCount) && t('review.cameraWarning'),
        ])}
      />
      <ProtectionProblem />
      <Banner kind="error" message={error ?? (isLockHeld && reasonAlone('BUSY'))} />
      {overview && overview.folders.length > 0 && <FolderTotals folders={overview.folders} />}
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  totals: { gap: space.tight },
  row: { paddingVertical: space.small },
});
