import type { ReactElement } from 'react';

import { ALL_CLEAR_ICON, TOOL_ICONS } from '@/components/icons';
import { ReadOnlyNote } from '@/components/protection/ReadOnlyNote';
import { IncompleteScanNote } from '@/components/scan/ScanNote';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Footnote, Section } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/Screen';
import { useDuplicates, useDuplicateSearch } from '@/hooks/useDuplicates';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { joinSentences } from '@/locales/phrases';
import { sumOf } from '@/services/platform/sums';
import { KEEP_RULES, reclaimableBytesOf } from '@/services/tools/duplicates/groups';

import { DuplicateProgressCard } from './DuplicateProgressCard';
import { DuplicateSelectionBar } from './DuplicateSelectionBar';
import { GroupRow } from './GroupRow';
import { KeptAsNewestNote } from './KeptAsNewestNote';
import { ResultAge } from './ResultAge';

export function DuplicatesScreen(): ReactElement {
  const t = useWords();
  const { result, keepRule, refusal, setKeepRule, setLeftOut } = useDuplicates();
  const search = useDuplicateSearch();
  const groups = result?.groups ?? [];
  const { isReadOnly } = useVolume().volume;
  const canSelect = groups.length > 0 && !isReadOnly;
  const selected = groups.filter(group => !group.isLeftOut);
  const rules = KEEP_RULES.map(rule => ({
    value: rule,
    title: t(`duplicates.rules.${rule}`),
    note: t('duplicates.frees', {
      size: formatBytes(sumOf(selected, group => reclaimableBytesOf(group, rule))),
    }),
  }));

  return (
    <ListScreen
      title={t('shell.tools.duplicates')}
      action={
        result && <IconButton icon="refresh" label={t('scan.again')} onPress={search.start} />
      }
      footer={
        canSelect && (
          <>
            <Banner message={refusal?.message} />
            <DuplicateSelectionBar groups={selected} rule={keepRule} />
          </>
        )
      }
      items={groups}
      keyOf={group => group.id}
      renderRow={group => (
        <GroupRow
          group={group}
          rule={keepRule}
          onLeaveOut={isLeftOut => setLeftOut(isLeftOut, group.id)}
        />
      )}
    >
      <ReadOnlyNote />
      <DuplicateProgressCard />
      <Banner kind="error" message={search.error} />
      {result && <ResultAge searched={result.scan} />}
      {result && <IncompleteScanNote scan={result.scan} />}
      {!result && !search.isRunning && (
        <EmptyState
          icon={TOOL_ICONS.duplicates}
          title={t('duplicates.introTitle')}
          body={t('duplicates.introBody')}
        >
          <Button title={t('scan.start')} onPress={search.start} />
        </EmptyState>
      )}
      {result && result.skippedCount > 0 && (
        <Banner message={t('duplicates.skipped', { count: result.skippedCount })} />
      )}
      {result?.groups.length === 0 && (
        <EmptyState
          icon={ALL_CLEAR_ICON}
          title={t('duplicates.emptyTitle')}
          body={t('duplicates.emptyBody')}
        />
      )}
      {canSelect && (
        <Section label={t('duplicates.keep')}>
          <Choice
            label={t('duplicates.keep')}
            options={rules}
            value={keepRule}
            onChange={setKeepRule}
          />
          {keepRule === 'newest' && <KeptAsNewestNote groups={selected} />}
          <Footnote>
            {joinSentences([
              t('duplicates.groups', { count: groups.length }),
              t('duplicates.howChosen'),
            ])}
          </Footnote>
          <ButtonRow>
            <Button
              grow
              kind="soft"
              title={t('common.selectAll')}
              onPress={() => setLeftOut(false)}
            />
            <Button
              grow
              kind="soft"
              title={t('duplicates.leaveAllOut')}
              onPress={() => setLeftOut(true)}
            />
          </ButtonRow>
        </Section>
      )}
    </ListScreen>
  );
}
