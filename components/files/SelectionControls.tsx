import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { Text } from '@/components/ui/Text';
import type { FileSelection } from '@/hooks/useList';
import { useVolume } from '@/hooks/useVolume';
import { countOf, formatCount, formatTotal } from '@/locales/format';
import { folderTickOf, hasTicks, type TickedList } from '@/services/operations/selection/listTicks';
import type { FileList } from '@/services/storage/query/fileList';
import { space } from '@/theme/layout';

const NOTES = {
  filtered: 'The list changed, so your selection was cleared.',
  changed: 'The new scan found some of your files changed or gone. Those are no longer ticked.',
  nothingToRemove: 'That folder must stay, and holds nothing that can be removed here.',
};

/** The list's count and total, and the way to tick all of it. */
export function ListTotal({
  list,
  onSelectAll,
}: {
  list: FileList;
  onSelectAll(): void;
}): ReactElement {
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
          <Text variant="caption">{formatCount(protectedCount)} protected</Text>
        )}
      </View>
      {removable.fileCount > 1 && !isReadOnly && (
        <Button
          kind="soft"
          title={`Select all ${formatCount(removable.fileCount)}`}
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
  const { list, files, note } = ticked;
  const folderCount = list.browsed?.subfolderIds.filter(
    id => folderTickOf(ticked, id) === true
  ).length;
  return (
    <>
      <Banner message={note && NOTES[note]} onDismiss={selection.dismissNote} />
      {hasTicks(ticked) && (
        <SelectionBar
          summary={(folderCount ? `${countOf(folderCount, 'folder')}, ` : '') + formatTotal(files)}
          actionTitle="Delete selected"
          isEmpty={false}
          onAction={selection.review}
          onClear={selection.clear}
        />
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
