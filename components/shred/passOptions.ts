import { countOf } from '@/services/format/format';
import { PASS_COUNTS } from '@/services/records/schemas';

export const PASS_OPTIONS = PASS_COUNTS.map(value => ({
  value,
  title: countOf(value, 'pass', 'passes'),
}));
