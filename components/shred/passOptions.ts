import { countOf } from '@/locales/format';
import { PASS_COUNTS } from '@/services/platform/records/schemas';

export const PASS_OPTIONS = PASS_COUNTS.map(value => ({
  value,
  title: countOf(value, 'pass', 'passes'),
}));
