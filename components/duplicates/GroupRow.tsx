import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Thumbnail } from '@/components/files/Thumbnail';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { BESIDE_TICK, WithTick } from '@/components/ui/WithTick';
import { usePalette } from '@/hooks/usePalette';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { joinFacts } from '@/locales/phrases';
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
  const t = useWords();
  const { tones } = usePalette();
  const { isReadOnly } = useVolume().volume;
  const formatPath = usePathFormat();
  const { id, copies, sizeBytes, isLeftOut } = group;
  const { spare, bestKept } = group.fates[rule];
  const [kept] = bestKept;
  const name = nameOf(kept.path);

  function describe(fate: 'lies' | 'stays' | 'goes', { path }: Copy, count: number): string {
    const isNamedOtherwise = fate === 'goes' && nameOf(path) !== name;
    const line = isNamedOtherwise ? 'goes.path' : (`${fate}.folder` as const);
    const place = formatPath(isNamedOtherwise ? path : parentOf(path));
    return count > 1
      ? t(`duplicates.places.${line}.andMore`, { place, count: count - 1 })
      : t(`duplicates.places.${line}.alone`, { place });
  }

  const size = t('duplicates.row.size', { count: copies.length, size: formatBytes(sizeBytes) });
  const reclaimable = t('duplicates.row.reclaimable', {
    size: formatBytes(sizeBytes * spare.length),
  });
  const why = copies.slice(0, EXPLAINED_COPIES).map(copy => wordsForKeeping(copy, rule)[0]);
  const fates = isReadOnly
    ? [describe('lies', kept, copies.length)]
    : spare.length === 0
      ? [t('duplicates.row.nothingToRemove', { reasons: listOf(why) })]
      : isLeftOut
        ? [t('duplicates.row.leftOut')]
        : [
            describe('stays', kept, copies.length - spare.length),
            describe('goes', spare[0], spare.length),
          ];
  const lines = [size, spare.length > 0 && reclaimable];

  return (
    <WithTick
      label={t('duplicates.row.tick', { name })}
      isTicked={!isLeftOut}
      onToggle={() => onLeaveOut(!isLeftOut)}
      instead={(isReadOnly || spare.length === 0) && <Icon name="remove-outline" />}
    >
      <Row
        clamp
        picture={<Thumbnail file={kept} />}
        title={name}
        lines={lines}
        control={{ label: joinFacts([name, ...lines, ...fates]) }}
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
