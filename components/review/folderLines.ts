import { formatBytes, formatCount, quoteName, shortenFolderPath } from '@/services/format/format';
import type { FolderTotal } from '@/services/records/schemas';

export function folderLineOf(
  { path, fileCount, bytes }: FolderTotal,
  formatPath: (path: string) => string
): string {
  return `${formatCount(fileCount)} from ${quoteName(shortenFolderPath(formatPath(path)))}, ${formatBytes(bytes)}`;
}
