import type { ReactElement } from 'react';

import { MOVE_ICON } from '@/components/icons';
import { RestoreButton } from '@/components/trash/RestoreButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { Text } from '@/components/ui/Text';
import type { FileSelection } from '@/hooks/useList';
import { useMoveTargets } from '@/hooks/useMove';
import { useTrashedAmong } from '@/hooks/useTrash';
import { useWords } from '@/hooks/useWords';
import { formatTotal, joinFacts } from '@/locales/phrases';
import { folderTickOf, hasTicks, type TickedList } from '@/services/operations/selection/listTicks';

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
      <Banner
        message={note && t(`files.notes.${note}`)}
        action={note === 'filtered' && { title: t('common.undo'), onPress: selection.undoFilter }}
        onDismiss={selection.dismissNote}
      />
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
