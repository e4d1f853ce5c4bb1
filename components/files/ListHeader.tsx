import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { useSearchWarmUp } from '@/hooks/useFileList';
import type { ListView } from '@/hooks/useList';
import { useWords } from '@/hooks/useWords';
import { PICTURE_KINDS } from '@/services/storage/categories/fileKinds';
import type { FileList } from '@/services/storage/query/fileList';
import type { Parts } from '@/services/storage/query/parts';
import { space } from '@/theme/layout';

import { FilterChips } from './FilterChips';
import { ListTotal } from './SelectionControls';

interface Props {
  view: ListView;
  list: FileList;
  parts: Parts | undefined;
  isSearching?: boolean;
  onSelectAll(): void;
}

/** Search, chips and the count, in as little height as leaves the files on the first screen. */
export function ListHeader({ view, list, parts, isSearching, onSelectAll }: Props): ReactElement {
  const t = useWords();
  const [hasHadFocus, setHasHadFocus] = useState(false);
  useSearchWarmUp(hasHadFocus);
  const { isGrid, search = '', change } = view;
  const hasPictures = parts?.types.some(({ value }) => PICTURE_KINDS.includes(value));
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
      </View>
      <FilterChips view={view} parts={parts} />
      <ListTotal list={list} onSelectAll={onSelectAll} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.hair },
  search: { flexDirection: 'row', alignItems: 'center' },
});
