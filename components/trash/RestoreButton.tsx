import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useAccess } from '@/hooks/useAccess';
import { useIsLockHeld } from '@/hooks/useReview';
import { useWords } from '@/hooks/useWords';

export function RestoreButton({
  title,
  disabled,
  onPress,
}: {
  title?: string;
  disabled?: boolean;
  onPress(): void;
}): ReactElement {
  const t = useWords();
  const { isGranted } = useAccess();
  const isLockHeld = useIsLockHeld();
  return (
    <Button
      grow
      kind="soft"
      icon="arrow-undo-outline"
      title={title ?? t('trash.restore')}
      disabled={disabled || isLockHeld || !isGranted}
      onPress={onPress}
    />
  );
}
