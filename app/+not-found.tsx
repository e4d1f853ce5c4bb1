import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccess } from '@/hooks/useAccess';

export default function NotFoundRoute(): ReactElement {
  return <Redirect href={useAccess().isPastGate ? '/' : '/gate'} />;
}
