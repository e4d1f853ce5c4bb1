import { t } from '@/locales/i18n';
import type { ReasonCode } from '@/services/platform/errors/reasons';
import type { ShredJob } from '@/services/platform/records/schemas';

export function whyStopped(reason: ReasonCode): string {
  return reason === 'CANCELLED' ? t('review.result.youStopped') : t(`reasons.${reason}`);
}

export function whyShredFailed({ id, error }: ShredJob): string | null {
  if (!error) return null;
  const reason = t(`reasons.${error}`);
  return error === 'APP_CLOSED_WHILE_DELETING'
    ? t('shred.mayBeLeft', { reason, name: id })
    : reason;
}
