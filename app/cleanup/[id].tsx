import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReceiptScreen } from '@/components/history/ReceiptScreen';

export default function CleanupRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReceiptScreen jobId={id} />;
}
