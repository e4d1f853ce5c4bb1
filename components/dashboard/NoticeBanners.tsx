import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TOOL_ICONS } from '@/components/icons';
import { ProtectionProblem } from '@/components/protection/ProtectionProblem';
import { CleanupProgressCard } from '@/components/review/CleanupProgressCard';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useNotices } from '@/hooks/useNotices';
import { useShredProgress } from '@/hooks/useShredder';

/** What happened, or goes on, with no screen of its own open. */
export function NoticeBanners(): ReactElement {
  const { messages, dismiss } = useNotices();
  const shred = useShredProgress();
  return (
    <>
      {messages.map(message => (
        <Banner key={message} message={message} onDismiss={() => dismiss(message)} />
      ))}
      <ProtectionProblem />
      <CleanupProgressCard />
      {shred && (
        <RowGroup>
          <Row
            icon={TOOL_ICONS.shredder}
            title="Shredding a file"
            value={`${Math.floor(shred.progress * 100)}%`}
            onPress={() => router.push('/shredder')}
          />
        </RowGroup>
      )}
    </>
  );
}
