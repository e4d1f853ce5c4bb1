import { t } from '@/locales/i18n';
import { nameOf, parentOf } from '@/services/platform/device/paths';
import { DAY_MS } from '@/services/platform/time';
import { binOwnerAt, folderInfoAt } from '@/services/storage/categories/placeOf';
import { expiryOf, TRASH_DAYS } from '@/services/storage/categories/visibility';
import type { Volume } from '@/types/storage';

/** What a row says of a file in a trash: its days left, or who restores it. Null for any other. */
export function trashMarkOf(path: string, volumes: Volume[]): string | null {
  const expiry = expiryOf(nameOf(path));
  if (expiry !== null) {
    const days = Math.ceil((expiry - Date.now()) / DAY_MS);
    // An expiry is put off by a few seconds to keep it unique, which must not read as another day.
    const count = days === TRASH_DAYS + 1 ? TRASH_DAYS : days;
    return count > 0 ? t('trash.daysLeft', { count }) : t('trash.overdue');
  }
  if (!folderInfoAt(parentOf(path), volumes).inRecycleBin) return null;
  const app = binOwnerAt(parentOf(path), volumes);
  return app ? t('trash.inBinOf', { app }) : t('trash.inUnknownBin');
}
