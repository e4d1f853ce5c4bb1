import { useMemo, type ReactElement } from 'react';

import { whyStopped } from '@/components/failureWords';
import { MoveBackButton } from '@/components/move/MoveBackButton';
import { RestoreButton } from '@/components/trash/RestoreButton';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Figures } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccess } from '@/hooks/useAccess';
import { closeSheet, restore } from '@/hooks/useReview';
import { reviewTrashed } from '@/hooks/useTrash';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatCount, quoteName } from '@/locales/format';
import { t as words } from '@/locales/i18n';
import type { OperationResult } from '@/services/operations/runner/account';
import { nameOf, parentOf } from '@/services/platform/device/paths';
import { originalNameOf } from '@/services/storage/categories/visibility';

import { PlacedFiles } from './PlacedFiles';
import { FreeSpace, NextSteps } from './ResultOutlook';
import { SheetPage } from './Sheet';

const realNameOf = (path: string): string => originalNameOf(nameOf(path));

function titleOf({
  action,
  stoppedBy,
  failures,
  doneCount,
  stayedFolders,
  alreadyGone,
}: OperationResult): string {
  if (stoppedBy) return words('review.result.stopped');
  if (failures.length > 0)
    return doneCount === 0
      ? words(`review.result.${action}.none`)
      : words(`review.result.${action}.some`);
  if (doneCount === 0 && alreadyGone.length > 0) return words('review.result.allGone');
  return action === 'delete' && stayedFolders.length > 0
    ? words('review.result.listedRemoved')
    : words(`review.result.${action}.all`);
}

/** Each item that did not simply go as planned. Its note is worded only when its row is drawn. */
function exceptionsOf({
  failures,
  stayedFolders,
  alreadyGone,
  placed,
}: OperationResult): { path: string; note(): string }[] {
  return [
    ...failures.map(({ path, reason }) => ({ path, note: () => words(`reasons.${reason}`) })),
    ...placed
      .filter(({ hasOtherName }) => hasOtherName)
      .map(({ path, from }) => ({
        path,
        note: () => words('review.result.wasNamed', { name: quoteName(realNameOf(from)) }),
      })),
    ...stayedFolders.map(({ path, reason }) => ({
      path,
      note: () => words(`review.folderStays.${reason}`),
    })),
    ...alreadyGone.map(path => ({ path, note: () => words('review.result.alreadyGone') })),
  ];
}

export function ResultPage({ result }: { result: OperationResult }): ReactElement {
  const t = useWords();
  const formatPath = usePathFormat();
  const { isGranted } = useAccess();
  const {
    action,
    itemCount,
    doneCount,
    doneBytes,
    failures,
    alreadyGone,
    stayedFolders,
    stoppedBy,
    placed,
  } = result;
  const exceptions = useMemo(() => exceptionsOf(result), [result]);
  const renamedCount =
    exceptions.length - failures.length - stayedFolders.length - alreadyGone.length;
  const size = formatBytes(doneBytes);
  const figures: [string, string][] = [
    [t(`review.result.${action}.count`), formatCount(doneCount)],
    [action === 'delete' ? t('review.result.freed') : t('common.size'), size],
  ];
  if (failures.length > 0) figures.push([t('review.result.failed'), formatCount(failures.length)]);
  const isInTrash = action === 'trash' && placed.length > 0;
  const isMoved = action === 'move' && placed.length > 0;
  const thereCount = useMemo(
    () => placed.filter(({ origin }) => origin?.wasThere).length,
    [placed]
  );

  return (
    <SheetPage
      title={titleOf(result)}
      items={exceptions}
      renderRow={({ path, note }) => (
        <Row title={realNameOf(path)} lines={[formatPath(parentOf(path)), note()]} />
      )}
      below={action === 'delete' && isGranted && <NextSteps />}
      overButtons={
        isMoved ? (
          <MoveBackButton title={t('move.back')} moved={placed} subject={result.subject} />
        ) : (
          isInTrash && (
            <ButtonRow>
              <RestoreButton
                title={t('common.undo')}
                onPress={() => restore(placed, result.subject)}
              />
              <Button
                grow
                kind="softDanger"
                title={t('review.result.free', { size })}
                disabled={!isGranted}
                onPress={() => reviewTrashed(result)}
              />
            </ButtonRow>
          )
        )
      }
      buttons={<Button grow title={t('review.result.done')} onPress={closeSheet} />}
    >
      <Figures figures={figures} />
      <Banner
        message={
          stoppedBy &&
          t(stoppedBy === 'OUTCOME_UNKNOWN' ? 'common.reasonAlone' : 'review.result.untried', {
            reason: whyStopped(stoppedBy),
            count: itemCount - doneCount - failures.length - alreadyGone.length,
          })
        }
      />
      <Banner message={renamedCount > 0 && t('review.result.renamed', { count: renamedCount })} />
      {isInTrash && <Text>{t('review.result.notFreedYet', { count: placed.length })}</Text>}
      {thereCount > 0 && <Text>{t('move.wereThere', { count: thereCount })}</Text>}
      {(result.freedBytes > 0 || isMoved) &&
        result.freeSpace.map(space => <FreeSpace key={space.volumeId} {...space} />)}
      {/* It would push the exceptions out of view. */}
      {placed.length > 0 && exceptions.length === 0 && (
        <PlacedFiles
          label={action === 'trash' ? t('review.from') : t('review.result.nowIn')}
          files={placed}
        />
      )}
    </SheetPage>
  );
}
