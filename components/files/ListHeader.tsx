import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/SearchField';
import { useDateWarmUp, useSearchWarmUp } from '@/hooks/useFileList';
import type { ListView } from '@/hooks/useList';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { PICTURE_KINDS } from '@/services/storage/categories/fileKinds';
import type { FileList } from '@/services/storage/query/fileList';
import type { Parts } from '@/services/storage/query/parts';
import { space } from '@/theme/layout';

import { FilterChips } from './FilterChips';

interface Props {
  view: ListView;
  list: FileList;
  parts: Parts | undefined;
  isSearching?: boolean;
  isCompact: boolean;
  onSelectAll(): void;
}

/** Search, Select all and the chips, in as little height as leaves the files on the first screen. */
export function ListHeader({
  view,
  list,
  parts,
  isSearching,
  isCompact,
  onSelectAll,
}: Props): ReactElement {
  const t = useWords();
  const [hasHadFocus, setHasHadFocus] = useState(false);
  useSearchWarmUp(hasHadFocus);
  useDateWarmUp(parts !== undefined);
  const { isGrid, search = '', change } = view;
  const hasPictures = parts?.types.some(({ value }) => PICTURE_KINDS.includes(value));
  const { isReadOnly } = useVolume().volume;
  const { matches, removable, bursts } = list;
  const protectedCount = matches.fileCount - removable.fileCount;
  // In the list of bursts, Select all would take every shot of each burst.
  const canSelectAll = removable.fileCount > 1 && !isReadOnly && !bursts;
  return (
    <View style={styles.header}>
      <View style={styles.search}>
        <SearchField
          value={search}
          autoFocus={isSearching && !hasHadFocus}
          onChange={text => change({ search: text })}
          onFocus={() => setHasHadFocus(true)}
        />
        {(hasPictures || isGrid) && (
          <IconButton
            icon={isGrid ? 'list-outline' : 'grid-outline'}
            label={isGrid ? t('files.showAsList') : t('files.showAsGrid')}
            onPress={() => change({ isGrid: !isGrid })}
          />
        )}
        {canSelectAll && (
          <Button
            kind="soft"
            title={t('common.selectAll')}
            label={t('files.selectAll', { total: removable.fileCount })}
            onPress={onSelectAll}
          />
        )}
      </View>
      <FilterChips view={view} parts={parts} isCompact={isCompact} />
      {protectedCount > 0 && (
        <Footnote>{t('files.protectedCount', { count: protectedCount })}</Footnote>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -space.small },
  search: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.tight },
});
