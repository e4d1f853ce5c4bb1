import { t } from '@/locales/i18n';
import { PASS_COUNTS, type PassCount } from '@/services/platform/records/schemas';

export function passOptions(): { value: PassCount; title: string }[] {
  return PASS_COUNTS.map(value => ({ value, title: t('shred.passes', { count: value }) }));
}
