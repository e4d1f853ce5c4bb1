import type { ReactElement } from 'react';

import { PROTECTED_ICON } from '@/components/icons';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { useProtection, useProtectorOf } from '@/hooks/useProtection';
import { useVolume } from '@/hooks/useVolume';
import { quoteName } from '@/locales/format';
import { foldCase, joinPath } from '@/services/platform/device/paths';

import { ProtectionProblem } from './ProtectionProblem';

/** For a folder list's top bar. A protection is undone in Settings, where no stray tap does it. */
export function ProtectButton({ path }: { path: string }): ReactElement | null {
  const { protect } = useProtection();
  if (useProtectorOf()(path)) return null;
  return (
    <IconButton
      icon={PROTECTED_ICON.icon}
      label="Protect this folder"
      onPress={() => protect(path)}
    />
  );
}

export function ProtectionNote({ path }: { path: string }): ReactElement {
  const { root, label } = useVolume().volume;
  const protector = useProtectorOf()(path);
  const isItself = protector && foldCase(joinPath(root, protector.path)) === foldCase(path);
  const subject = isItself ? 'This folder' : quoteName(protector?.path || label);
  return (
    <>
      <Banner
        kind="success"
        message={
          protector &&
          `${subject} is protected, so nothing here can be removed. Undo that in Settings.`
        }
      />
      <ProtectionProblem />
    </>
  );
}
