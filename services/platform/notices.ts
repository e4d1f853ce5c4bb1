import { createStore } from 'zustand/vanilla';

export type NoticeId =
  | 'couldNotSave'
  | 'couldNotRead'
  | 'settingUnsaved'
  | 'recordSetAside'
  | 'madeRoom'
  | 'volumeRemoved'
  | 'scanInterrupted'
  | 'cleanupInterrupted'
  | 'shredInterrupted'
  | 'shredDone'
  | 'shredCancelled'
  | 'shredFailed';

export interface Notice {
  id: NoticeId;
  /** The name of the card or drive that it is about. */
  volume?: string;
}

/** Things that happened with no screen there to say so. Every screen shows the latest until it is dismissed. */
export class Notices {
  readonly state = createStore<{ notices: Notice[] }>(() => ({ notices: [] }));

  post(id: NoticeId, volume?: string): void {
    this.state.setState({ notices: [...this.others(id, volume), { id, volume }] });
  }

  dismiss(id: NoticeId, volume?: string): void {
    const notices = this.others(id, volume);
    if (notices.length < this.state.getState().notices.length) this.state.setState({ notices });
  }

  private others(id: NoticeId, volume: string | undefined): Notice[] {
    return this.state
      .getState()
      .notices.filter(other => other.id !== id || other.volume !== volume);
  }
}
