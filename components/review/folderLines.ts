import { formatBytes, quoteName, shortenFolderPath } from '@/locales/format';
import { t } from '@/locales/i18n';
import type { FolderTotal } from '@/services/platform/records/schemas';

export function folderLineOf(
  { path, fileCount, bytes }: FolderTotal,
  formatPath: (path: string) => string
): string {
  return t('review.fromFolder', {
    count: fileCount,
    folder: quoteName(shortenFolderPath(formatPath(path))),
    size: formatBytes(bytes),
  });
}
