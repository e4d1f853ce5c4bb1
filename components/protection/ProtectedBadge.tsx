import type { ReactElement } from 'react';

import { PROTECTED_ICON } from '@/components/icons';
import { Badge } from '@/components/ui/Badge';

export function ProtectedBadge(): ReactElement {
  return <Badge tone={PROTECTED_ICON.tone} title="Protected" />;
}
