import type { ReactElement } from 'react';

import { PROTECTED_ICON } from '@/components/icons';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { useProtection, useProtectorOf } from '@/hooks/useProtection';
import { useShreddedPath } from '@/hooks/useShredder';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { quoteName } from '@/locales/format';
import { volumeNameOf } from '@/locales/phrases';
import { foldCase, joinPath } from '@/services/platform/device/paths';

import { ProtectionProblem } from './ProtectionProblem';

/** For a folder list's top bar. A protection is undone in Settings, where no stray tap does it. */
export function ProtectButton({ path }: { path: string }): ReactElement | null {
  const t = useWords();
  const { protect } = useProtection();
  if (useProtectorOf()(path)) return null;
  return (
    <IconButton
      icon={PROTECTED_ICON.icon}
      label={t('protection.protect')}
      onPress={() => protect(path)}
    />
  );
}

export function ProtectionNote({ path }: { path: string }): ReactElement {
  const t = useWords();
  const { volume } = useVolume();
  const protectorOf = useProtectorOf();
  const protector = protectorOf(path);
  const shreddedPath = useShreddedPath();
  const isLosingAFile = shreddedPath !== undefined && protectorOf(shreddedPath) !== undefined;
  const isItself = protector && foldCase(joinPath(volume.root, protector.path)) === foldCase(path);
  const message = isItself
    ? t('protection.thisFolder')
    : t('protection.folderAbove', { name: quoteName(protector?.path || volumeNameOf(volume)) });
  return (
    <>
      <Banner kind="success" message={protector && !isLosingAFile && message} />
      <ProtectionProblem />
    </>
  );
}
