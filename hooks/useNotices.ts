import { useStore } from 'zustand';

import { services } from './appServices';

export function useNotices(): { messages: string[]; dismiss(message: string): void } {
  return {
    ...useStore(services.notices.state),
    dismiss: message => services.notices.dismiss(message),
  };
}
