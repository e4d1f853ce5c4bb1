import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Thumbnail } from '@/components/files/Thumbnail';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { BESIDE_TICK, WithTick } from '@/components/ui/WithTick';
import { usePalette } from '@/hooks/usePalette';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { countOf, formatBytes, formatCount } from '@/locales/format';
import { nameOf, parentOf } from '@/services/platform/device/paths';
import type { Copy, DuplicateGroup, KeepRule } from '@/services/tools/duplicates/groups';

import { listOf, wordsForKeeping } from './keepReasons';

/** A few copies are enough to say why all stay. */
const EXPLAINED_COPIES = 3;

interface Props {
  group: DuplicateGroup;
  rule: KeepRule;
  onLeaveOut(isLeftOut: boolean): void;
}

export function GroupRow({ group, rule, onLeaveOut }: Props): ReactElement {
  const { tones } = usePalette();
  const { isReadOnly } = useVolume().volume;
  const formatPath = usePathFormat();
  const { id, copies, sizeBytes, isLeftOut } = group;
  const { spare, bestKept } = group.fates[rule];
  const [kept] = bestKept;
  const name = nameOf(kept.path);

  function describe({ path }: Copy, count: number): string {
    const where = nameOf(path) === name ? `in ${formatPath(parentOf(path))}` : formatPath(path);
    return count > 1 ? `${where}, and ${formatCount(count - 1)} more` : where;
  }

  const size = `${countOf(copies.length, 'copy', 'copies')}, ${formatBytes(sizeBytes)} each`;
  const reclaimable = `${formatBytes(sizeBytes * spare.length)} reclaimable`;
  const why = copies.slice(0, EXPLAINED_COPIES).map(copy => wordsForKeeping(copy, rule)[0]);
  const fates = isReadOnly
    ? [listOf([describe(kept, copies.length)])]
    : spare.length === 0
      ? [`Nothing to remove. ${listOf(why)}.`]
      : isLeftOut
        ? ['Left out, so every copy stays.']
        : [
            `Stays: ${describe(kept, copies.length - spare.length)}`,
            `Goes: ${describe(spare[0], spare.length)}`,
          ];
  const lines = [size, spare.length > 0 && reclaimable];

  return (
    <WithTick
      label={`Remove the spare copies of ${name}`}
      isTicked={!isLeftOut}
      onToggle={() => onLeaveOut(!isLeftOut)}
      instead={(isReadOnly || spare.length === 0) && <Icon name="remove-outline" />}
    >
      <Row
        clamp
        picture={<Thumbnail file={kept} />}
        title={name}
        lines={lines}
        control={{ label: [name, ...lines, ...fates].filter(Boolean).join(', ') }}
        onPress={() => router.push(`/duplicates/${id}`)}
        style={BESIDE_TICK}
      >
        <Text variant="caption">
          {fates[0]}
          {fates[1] && <Text variant="caption" color={tones.red.ink}>{`\n${fates[1]}`}</Text>}
        </Text>
      </Row>
    </WithTick>
  );
}
