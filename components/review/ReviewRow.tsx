import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_PICTURE_SIZE, ThumbnailButton } from '@/components/files/Thumbnail';
import { FOLDER_ICON } from '@/components/icons';
import { IconSquare } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { BESIDE_TICK, WithTick } from '@/components/ui/WithTick';
import { useReviewState } from '@/hooks/useReview';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes, quoteName } from '@/locales/format';
import { joinFacts } from '@/locales/phrases';
import { trashableTestOn } from '@/services/operations/plan/trashed';
import type { Review } from '@/services/operations/selection/review';
import { isFile, type Item } from '@/services/operations/selection/selection';
import { nameOf, parentOf, withName } from '@/services/platform/device/paths';
import { originalNameOf } from '@/services/storage/categories/visibility';
import { space } from '@/theme/layout';
import type { FileEntry } from '@/types/storage';

interface Props {
  review: Review;
  item: Item;
  onView(file: FileEntry): void;
}

/** Its name and folder are never cut short, so that the whole path can be read. */
export function ReviewRow({ review, item, onView }: Props): ReactElement {
  const t = useWords();
  const formatPath = usePathFormat();
  const { mounted } = useVolume();
  const { action } = useReviewState(review);
  const file = isFile(item) ? item : undefined;
  // A folder that is only partly ticked does not go.
  const isTicked = review.selection.tickOf(item) === true;
  const name = originalNameOf(nameOf(item.path));
  const size = file && formatBytes(file.sizeBytes);

  function noteOf(): string | null {
    const kept = file?.twinOf?.keptCopies[0];
    if (kept) return t('review.stays', { path: quoteName(formatPath(kept.path)) });
    if (file)
      return action === 'delete' || trashableTestOn(mounted)(file)
        ? null
        : t('review.staysInTrash');
    if (action === 'trash') return t('review.folderWaits');
    return review.offered.stayingFolders ? t('review.folderOnceEmpty') : t('review.emptyFolder');
  }

  const note = noteOf();
  const label = joinFacts([formatPath(withName(item.path, name)), size, note]);
  return (
    <WithTick
      label={label}
      isTicked={isTicked}
      onToggle={() => review.set(item, !isTicked)}
      picture={
        file ? (
          <ThumbnailButton file={file} onPress={() => onView(file)} />
        ) : (
          <View style={styles.folder}>
            <IconSquare {...FOLDER_ICON} size={ROW_PICTURE_SIZE} />
          </View>
        )
      }
    >
      <Row
        title={name}
        lines={[joinFacts([size, formatPath(parentOf(item.path))], 'dot'), note]}
        style={BESIDE_TICK}
      />
    </WithTick>
  );
}

const styles = StyleSheet.create({ folder: { justifyContent: 'center', padding: space.hair } });
