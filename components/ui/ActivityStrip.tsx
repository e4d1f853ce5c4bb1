import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLatestNotice } from '@/hooks/useNotices';
import { usePalette } from '@/hooks/usePalette';
import { showProgress, useOperationProgress } from '@/hooks/useReview';
import { useShredProgress } from '@/hooks/useShredder';
import { useWords } from '@/hooks/useWords';
import { formatPercent } from '@/locales/format';
import { shareDoneOf } from '@/services/operations/runner/account';
import { space } from '@/theme/layout';

import { Banner } from './Banner';
import { Bar } from './Bar';
import { RowGroup } from './Card';
import { Row } from './Row';

function JobRow({
  title,
  value,
  share,
  onPress,
}: {
  title: string;
  value: string;
  share: number;
  onPress(): void;
}): ReactElement {
  const { solid } = usePalette().tones.green;
  return (
    <RowGroup>
      <Row title={title} value={value} onPress={onPress}>
        <Bar segments={[{ share, color: solid }]} />
      </Row>
    </RowGroup>
  );
}

/** What goes on, or has happened, with no screen of its own open. It is at the foot of every screen. */
export function ActivityStrip(): ReactElement | null {
  const t = useWords();
  const notice = useLatestNotice();
  const cleanup = useOperationProgress();
  const isOnShredder = usePathname() === '/shredder';
  const running = useShredProgress();
  const shred = isOnShredder ? null : running;
  if (!notice && !cleanup && !shred) return null;
  return (
    <View style={styles.strip}>
      {notice && <Banner message={notice.message} onDismiss={notice.dismiss} />}
      {cleanup && (
        <JobRow
          title={t(`review.running.${cleanup.action}`)}
          value={t('common.progress', { done: cleanup.done, total: cleanup.total })}
          share={shareDoneOf(cleanup)}
          onPress={showProgress}
        />
      )}
      {shred && (
        <JobRow
          title={t('shred.running')}
          value={formatPercent(shred.progress * 100)}
          share={shred.progress}
          onPress={() => router.push('/shredder')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.small, paddingHorizontal: space.screen, paddingVertical: space.small },
});
