import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Badge } from '@/components/ui/Badge';
import { Icon, type TintedIcon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { usePalette } from '@/hooks/usePalette';
import { countOf, formatBytes, formatDateTime } from '@/services/format/format';
import type { ShredJob } from '@/services/records/schemas';
import { failureOf, isUnfinished } from '@/services/shred/shredHistory';

const RUNNING = { title: 'Running', icon: 'hourglass-outline', tone: 'blue' } as const;
const STATUS_ICONS: Record<ShredJob['status'], TintedIcon & { title: string }> = {
  queued: RUNNING,
  overwriting: RUNNING,
  deleting: RUNNING,
  done: { title: 'Done', icon: 'checkmark-outline', tone: 'green' },
  cancelled: { title: 'Cancelled', icon: 'stop-outline', tone: 'amber' },
  failed: { title: 'Failed', icon: 'alert-outline', tone: 'red' },
};
const PARTLY = 'Partly overwritten';

export function HistoryRow({ job, onDelete }: { job: ShredJob; onDelete(): void }): ReactElement {
  const { card, tones } = usePalette();
  const status = STATUS_ICONS[job.status];
  const isFinished = !isUnfinished(job);
  const isPartial = isFinished && job.partlyOverwritten;
  const name = job.fileName || 'Name removed';
  const lines = [
    `${status.title} · ${countOf(job.passes, 'pass', 'passes')} · ${formatBytes(job.sizeBytes)}`,
    formatDateTime(job.startedAt),
    failureOf(job),
  ];
  const renderUnderside = (): ReactElement => (
    <View style={[styles.underside, { backgroundColor: tones.red.tint }]}>
      <Icon name="trash-outline" color={tones.red.ink} />
    </View>
  );

  return (
    <ReanimatedSwipeable
      enabled={isFinished}
      renderLeftActions={renderUnderside}
      renderRightActions={renderUnderside}
      onSwipeableOpen={onDelete}
    >
      <View
        accessible
        role="group"
        aria-label={[name, ...lines, isPartial && PARTLY].filter(Boolean).join(', ')}
        accessibilityActions={isFinished ? [{ name: 'delete', label: 'Delete entry' }] : []}
        onAccessibilityAction={onDelete}
        style={{ backgroundColor: card }}
      >
        <Row icon={status} title={name} lines={lines}>
          {isPartial && <Badge tone="amber" title={PARTLY} />}
        </Row>
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  underside: { width: 120, alignItems: 'center', justifyContent: 'center' },
});
