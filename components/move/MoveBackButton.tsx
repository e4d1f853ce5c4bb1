import type { ReactElement } from 'react';

import { RestoreButton } from '@/components/trash/RestoreButton';
import { Banner } from '@/components/ui/Banner';
import { ButtonRow } from '@/components/ui/Button';
import { useMoveBack } from '@/hooks/useMove';
import type { Plan, PlannedFile } from '@/services/operations/plan/plan';

interface Props {
  title: string;
  moved: PlannedFile[];
  subject: Plan['subject'];
}

export function MoveBackButton({ title, moved, subject }: Props): ReactElement {
  const { start, isStarting, error } = useMoveBack(moved, subject);
  return (
    <>
      <Banner kind="error" message={error} />
      <ButtonRow>
        <RestoreButton title={title} disabled={isStarting} onPress={start} />
      </ButtonRow>
    </>
  );
}
