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
import { countOf, formatBytes } from '@/locales/format';
import { sumOf } from '@/services/platform/sums';
import { KEEP_RULES, reclaimableBytesOf } from '@/services/tools/duplicates/groups';

import { DuplicateProgressCard } from './DuplicateProgressCard';
import { DuplicateSelectionBar } from './DuplicateSelectionBar';
import { GroupRow } from './GroupRow';

const RULE_TITLES = { newest: 'Original and newest', original: 'Only the original' };

export function DuplicatesScreen(): ReactElement {
  const { result, keepRule, refusal, setKeepRule, setLeftOut } = useDuplicates();
  const search = useDuplicateSearch();
  const groups = result?.groups ?? [];
  const { isReadOnly } = useVolume().volume;
  const canSelect = groups.length > 0 && !isReadOnly;
  const selected = groups.filter(group => !group.isLeftOut);
  const rules = KEEP_RULES.map(rule => ({
    value: rule,
    title: RULE_TITLES[rule],
    note: `frees ${formatBytes(sumOf(selected, group => reclaimableBytesOf(group, rule)))}`,
  }));

  return (
    <ListScreen
      title={TOOL_ICONS.duplicates.title}
      action={result && <IconButton icon="refresh" label="Scan again" onPress={search.start} />}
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
      {result && <IncompleteScanNote scan={result.scan} />}
      {!result && !search.isRunning && (
        <EmptyState
          icon={TOOL_ICONS.duplicates}
          title="Find identical files"
          body="Files are compared by their contents, not their names. One copy of each always stays."
        >
          <Button title="Scan" onPress={search.start} />
        </EmptyState>
      )}
      {result && result.skippedCount > 0 && (
        <Banner
          message={`Skipped ${countOf(result.skippedCount, 'file')} that could not be read or had changed.`}
        />
      )}
      {result?.groups.length === 0 && (
        <EmptyState
          icon={ALL_CLEAR_ICON}
          title="No duplicates"
          body="No two scanned files have the same contents."
        />
      )}
      {canSelect && (
        <Section label="Keep">
          <Choice label="Keep" options={rules} value={keepRule} onChange={setKeepRule} />
          <Footnote>
            {countOf(groups.length, 'group')}. Only plainly spare copies are chosen for you, and a
            group that you changed keeps your marks.
          </Footnote>
          <ButtonRow>
            <Button grow kind="soft" title="Select all" onPress={() => setLeftOut(false)} />
            <Button grow kind="soft" title="Leave all out" onPress={() => setLeftOut(true)} />
          </ButtonRow>
        </Section>
      )}
    </ListScreen>
  );
}
