import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MOVE_ICON } from '@/components/icons';
import { RestoreButton } from '@/components/trash/RestoreButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { Text } from '@/components/ui/Text';
import type { FileSelection } from '@/hooks/useList';
import { useMoveTargets } from '@/hooks/useMove';
import { useTrashedAmong } from '@/hooks/useTrash';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatTotal, joinFacts } from '@/locales/phrases';
import { folderTickOf, hasTicks, type TickedList } from '@/services/operations/selection/listTicks';
import type { FileList } from '@/services/storage/query/fileList';
import { space } from '@/theme/layout';

/** The list's count and total, and the way to tick all of it. */
export function ListTotal({
  list,
  onSelectAll,
}: {
  list: FileList;
  onSelectAll(): void;
}): ReactElement {
  const t = useWords();
  const { isReadOnly } = useVolume().volume;
  const { matches, removable } = list;
  const protectedCount = matches.fileCount - removable.fileCount;
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text variant="strong" aria-live="polite">
          {formatTotal(matches)}
        </Text>
        {protectedCount > 0 && (
          <Text variant="caption">{t('files.protectedCount', { count: protectedCount })}</Text>
        )}
      </View>
      {removable.fileCount > 1 && !isReadOnly && (
        <Button
          kind="soft"
          title={t('files.selectAll', { total: removable.fileCount })}
          onPress={onSelectAll}
        />
      )}
    </View>
  );
}

export function SelectionFooter({
  selection,
  ticked,
}: {
  selection: FileSelection;
  ticked: TickedList;
}): ReactElement {
  const t = useWords();
  const { list, files, note } = ticked;
  const canMove = useMoveTargets().length > 0 && files.fileCount > 0;
  const counts = useTrashedAmong(files);
  // Only while all that is ticked lies in a trash.
  const trashed =
    counts?.others === 0 && counts.restorable + counts.inBins > 0 && files.fileCount > 0
      ? counts
      : null;
  const folderCount = list.browsed?.subfolderIds.filter(
    id => folderTickOf(ticked, id) === true
  ).length;
  return (
    <>
      <Banner message={note && t(`files.notes.${note}`)} onDismiss={selection.dismissNote} />
      {trashed && trashed.inBins > 0 && (
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {t('trash.notOurs', { count: trashed.inBins })}
        </Text>
      )}
      {hasTicks(ticked) && (
        <SelectionBar
          summary={joinFacts([
            folderCount ? t('common.folders', { count: folderCount }) : null,
            formatTotal(files),
          ])}
          actionTitle={trashed ? t('review.ways.delete') : t('files.deleteSelected')}
          isEmpty={false}
          onAction={selection.review}
          onClear={selection.clear}
        >
          {trashed
            ? trashed.restorable > 0 && <RestoreButton onPress={selection.restore} />
            : canMove && (
                <Button
                  grow
                  kind="soft"
                  icon={MOVE_ICON.icon}
                  title={t('move.action')}
                  onPress={selection.move}
                />
              )}
        </SelectionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.small,
  },
  words: { flexShrink: 1, marginLeft: space.tight },
});
