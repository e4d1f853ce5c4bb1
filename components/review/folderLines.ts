import { formatBytes, formatCount, quoteName, shortenFolderPath } from '@/locales/format';
import type { FolderTotal } from '@/services/platform/records/schemas';

export function folderLineOf(
  { path, fileCount, bytes }: FolderTotal,
  formatPath: (path: string) => string
): string {
  return `${formatCount(fileCount)} from ${quoteName(shortenFolderPath(formatPath(path)))}, ${formatBytes(bytes)}`;
}
