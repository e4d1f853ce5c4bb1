import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail, ThumbnailButton } from '@/components/files/Thumbnail';
import { FOLDER_ICON, KIND_ICONS } from '@/components/icons';
import { Section } from '@/components/ui/Card';
import { FLUSH_ROW, Row } from '@/components/ui/Row';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes, shortenFolderPath } from '@/locales/format';
import type { FolderTotal } from '@/services/platform/records/schemas';
import { sumOf } from '@/services/platform/sums';
import { FILE_KINDS } from '@/services/storage/categories/fileKinds';
import { hasCheapThumbnail } from '@/services/storage/categories/previews';
import { space } from '@/theme/layout';
import type { FileEntry } from '@/types/storage';

import { placeNameOf } from './placeNames';

const NAMED_PLACES = 5;
const LEAST_PICTURE_SIZE = 76;
/** The plan starts with its largest files. */
const SEARCHED_FOR_PICTURES = 200;

export function Pictures({
  files,
  onView,
}: {
  files: FileEntry[];
  onView?(file: FileEntry): void;
}): ReactElement | null {
  const [width, setWidth] = useState(0);
  const count = Math.max(1, Math.floor(width / (LEAST_PICTURE_SIZE + space.tight)));
  const size = (width + space.tight) / count - space.tight;
  const pictures = files.slice(0, SEARCHED_FOR_PICTURES).filter(hasCheapThumbnail);
  if (pictures.length === 0) return null;
  return (
    <View
      style={styles.pictures}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 &&
        pictures
          .slice(0, count)
          .map(file =>
            onView ? (
              <ThumbnailButton
                key={file.path}
                file={file}
                size={size}
                onPress={() => onView(file)}
              />
            ) : (
              <Thumbnail key={file.path} file={file} size={size} />
            )
          )}
    </View>
  );
}

export function Places({
  label,
  folders,
  shownPathOf = path => path,
}: {
  label: string;
  folders: FolderTotal[];
  shownPathOf?(path: string): string;
}): ReactElement | null {
  const t = useWords();
  const { mounted } = useVolume();
  const formatPath = usePathFormat();
  const rest = folders.slice(NAMED_PLACES);
  if (folders.length === 0) return null;
  return (
    <Section label={label}>
      {folders.slice(0, NAMED_PLACES).map(folder => {
        const kind = FILE_KINDS.find(known => known === folder.kind);
        const name = placeNameOf(folder, mounted);
        const path = shortenFolderPath(formatPath(shownPathOf(folder.path)));
        return (
          <Row
            key={folder.path}
            clamp
            icon={kind ? KIND_ICONS[kind] : FOLDER_ICON}
            title={name}
            lines={[path !== name && path]}
            value={formatBytes(folder.bytes)}
            valueNote={t('common.files', { count: folder.fileCount })}
            style={FLUSH_ROW}
          />
        );
      })}
      {rest.length > 0 && (
        <Row
          icon={FOLDER_ICON}
          title={t('review.otherFolders', { count: rest.length })}
          value={formatBytes(sumOf(rest, folder => folder.bytes))}
          valueNote={t('common.files', { count: sumOf(rest, folder => folder.fileCount) })}
          style={FLUSH_ROW}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', gap: space.tight, minHeight: LEAST_PICTURE_SIZE },
});
