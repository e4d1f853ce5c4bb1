import type { ReactElement } from 'react';

import { PROTECTED_LOOK } from '@/components/looks';
import { Tag } from '@/components/ui/Tag';

export function ProtectedTag(): ReactElement {
  return <Tag tone={PROTECTED_LOOK.tone} title="Protected" />;
}
