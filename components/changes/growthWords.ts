import { formatBytes, quoteName } from '@/locales/format';
import { t } from '@/locales/i18n';
import { joinFacts } from '@/locales/phrases';
import { nameOf } from '@/services/platform/device/paths';
import { NOTABLE_CHANGE_BYTES, type Growth } from '@/services/storage/growth/findGrowth';

export function leftOutOf({ outside }: Growth): string | null {
  const folders = joinFacts(outside.map(path => quoteName(nameOf(path))));
  return outside.length > 0 ? t('changes.apartFrom', { folders }) : null;
}

export function hiddenPartOf({ hiddenBytes }: Growth): string | null {
  return hiddenBytes >= NOTABLE_CHANGE_BYTES
    ? t('changes.hidden', { size: formatBytes(hiddenBytes) })
    : null;
}
