import { createStore } from 'zustand/vanilla';

/** Things that happened with no screen there to say so. The dashboard shows them until dismissed. */
export class Notices {
  readonly state = createStore<{ messages: string[] }>(() => ({ messages: [] }));

  post(message: string): void {
    this.state.setState(({ messages }) => ({ messages: [...new Set([...messages, message])] }));
  }

  dismiss(message: string): void {
    this.state.setState(({ messages }) => ({ messages: messages.filter(m => m !== message) }));
  }
}
