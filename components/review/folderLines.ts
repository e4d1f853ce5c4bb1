import { formatBytes, formatCount, quoteName } from '@/services/format/format';
import type { FolderTotal } from '@/services/records/schemas';

export function folderLineOf(
  { path, fileCount, bytes }: FolderTotal,
  formatPath: (path: string) => string
): string {
  return `${formatCount(fileCount)} from ${quoteName(formatPath(path))}, ${formatBytes(bytes)}`;
}
