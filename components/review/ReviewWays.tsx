import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { CheckRow } from '@/components/ui/CheckRow';
import type { ChoiceProps } from '@/components/ui/Choice';
import { RadioRows } from '@/components/ui/RadioRows';
import { FLUSH_ROW } from '@/components/ui/Row';
import { useReviewState } from '@/hooks/useReview';
import { useTextRoom } from '@/hooks/useTextRoom';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { joinFacts, joinSentences, volumeNameOf } from '@/locales/phrases';
import type { Stakes } from '@/services/operations/plan/stakes';
import type { Review, ReviewChoices, Wanted } from '@/services/operations/selection/review';

const NAMED_FOLDERS = 3;
const STAKES = ['camera', 'backup', 'synced'] as const;

type Options = ChoiceProps<Wanted>['options'];

function warningsOf(
  t: TFunction,
  action: ReviewChoices['action'],
  stakes: Stakes | null
): string[] {
  if (!stakes) return [];
  const { apps, synced } = stakes;
  if (action === 'move') {
    return [
      apps.length === 1 && t('move.appMisses', { app: apps[0] }),
      apps.length > 1 && t('move.appsMiss', { apps: joinFacts(apps) }),
      synced > 0 && t('move.unsynced', { count: synced }),
    ].filter(warning => warning !== false);
  }
  // To a sync app, a file that goes to the trash has gone too.
  return STAKES.filter(stake => stakes[stake] && (action === 'delete' || stake === 'synced')).map(
    stake => t(`review.stakes.${stake}`, { count: stakes[stake] })
  );
}

/** The choice of action, and what the chosen one puts at stake. */
export function ReviewWays({ review }: { review: Review }): ReactElement {
  const t = useWords();
  const formatPath = usePathFormat();
  const { action, target, ways, takesEmptiedFolders } = useReviewState(review);
  const { stakes, emptiedFolders, overview } = ways;
  const warnings = warningsOf(t, action, stakes);
  const removals: Options = [
    { value: { action: 'trash' }, title: t('review.ways.trash'), note: t('review.ways.trashNote') },
    {
      value: { action: 'delete' },
      title: t('review.ways.delete'),
      note: t('review.ways.deleteNote', { size: formatBytes(overview.bytes) }),
      tone: 'red',
    },
  ];
  const moves: Options = review.moveTargets.map(volume => ({
    value: { action: 'move', target: volume },
    title: t('move.way', { volume: volumeNameOf(volume) }),
    note: t('move.wayNote', { size: formatBytes(ways.untrashedOverview.bytes) }),
  }));
  const [hasOpenedOnMove] = useState(action === 'move');
  const options = hasOpenedOnMove ? [...moves, ...removals] : [...removals, ...moves];
  const chosen = options.find(
    ({ value }) => value.action === action && (action !== 'move' || value.target === target)
  );
  const trashedCount = overview.fileCount - ways.untrashedOverview.fileCount;
  const isGrave = action === 'delete' && warnings.length > 0;
  // On a short screen, Confirm can be tapped while what lies under the ways is out of view.
  const warnsFirst = useTextRoom().isShort && isGrave;
  const warning = (
    <Banner
      kind={isGrave ? 'error' : 'note'}
      message={joinSentences([
        ...warnings,
        action === 'delete' && t('review.permanent'),
        action === 'trash' &&
          trashedCount > 0 &&
          t('review.someStayInTrash', { count: trashedCount }),
      ])}
    />
  );
  return (
    <>
      {warnsFirst && warning}
      {review.canTrash && (
        <RadioRows
          label={t('review.ways.label')}
          options={options}
          value={chosen?.value ?? {}}
          onChange={way => review.choose(way)}
        />
      )}
      {!warnsFirst && warning}
      {action === 'delete' && emptiedFolders.length > 0 && (
        <CheckRow
          isTicked={takesEmptiedFolders}
          onPress={() => review.choose({ takesEmptiedFolders: !takesEmptiedFolders })}
          title={t('review.takeFolders', { count: emptiedFolders.length })}
          lines={emptiedFolders.slice(0, NAMED_FOLDERS).map(formatPath)}
          style={FLUSH_ROW}
        />
      )}
    </>
  );
}
