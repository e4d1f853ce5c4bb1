import { useStore } from 'zustand';

import { services } from './appServices';
import { useWords } from './useWords';

export function useLatestNotice(): { message: string; dismiss(): void } | undefined {
  const t = useWords();
  const notice = useStore(services.notices.state, ({ notices }) => notices.at(-1));
  return (
    notice && {
      message: t(`notices.${notice.id}`, { volume: notice.volume ?? '' }),
      dismiss: () => services.notices.dismiss(notice.id, notice.volume),
    }
  );
}
