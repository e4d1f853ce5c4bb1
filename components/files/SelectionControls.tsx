import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { Text } from '@/components/ui/Text';
import type { FileSelection } from '@/hooks/useFileSelection';
import { useVolume } from '@/hooks/useVolume';
import { countOf, formatCount, formatTotal } from '@/services/format/format';
import type { FileList } from '@/services/query/fileList';
import { space } from '@/theme/layout';

const WHY_CLEARED = {
  filter: 'The list changed, so your selection was cleared.',
  change: 'Some files had changed, so your selection was cleared.',
  scan: 'A new scan ended, so your selection was cleared.',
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

/** The screen's footer. While `isBehind`, the rows are still those of the filter before. */
export function SelectionFooter({
  selection,
  isBehind,
}: {
  selection: FileSelection;
  isBehind: boolean;
}): ReactElement {
  const { selected, clearedBy, review, clear } = selection;
  if (!selected) return <Banner message={clearedBy && WHY_CLEARED[clearedBy]} onDismiss={clear} />;
  const folderCount = selected.folderIds.length;
  return (
    <SelectionBar
      summary={
        (folderCount > 0 ? `${countOf(folderCount, 'folder')}, ` : '') + formatTotal(selected.files)
      }
      actionTitle="Delete selected"
      isEmpty={isBehind}
      onAction={review}
      onClear={clear}
    />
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
