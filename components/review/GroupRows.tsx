import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LIST_ICONS } from '@/components/icons';
import { groupTitleOf } from '@/components/suggestions/offerWords';
import { Section } from '@/components/ui/Card';
import { FLUSH_ROW, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import type { Overview } from '@/services/operations/plan/overview';
import type { PlanGroup } from '@/services/operations/plan/plan';
import { space } from '@/theme/layout';

/** What a plan from several lists takes from each. */
export function GroupTotals({ groups }: Pick<Overview, 'groups'>): ReactElement {
  const t = useWords();
  return (
    <Section label={t('review.from')}>
      {[...groups].map(([group, { bytes, fileCount }], position) => (
        <Row
          key={position}
          icon={
            group.suggestion
              ? LIST_ICONS[group.suggestion]
              : { icon: 'bookmark-outline', tone: 'teal' }
          }
          title={groupTitleOf(group)}
          value={formatBytes(bytes)}
          valueNote={t('common.files', { count: fileCount })}
          style={FLUSH_ROW}
        />
      ))}
    </Section>
  );
}

export function GroupHeading({ group }: { group: PlanGroup }): ReactElement {
  return (
    <Text variant="section" role="heading" style={styles.heading}>
      {groupTitleOf(group)}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: space.section,
    paddingTop: space.section,
    paddingBottom: space.small,
  },
});
