import { createStore } from 'zustand/vanilla';

/** Things that happened with no screen there to say so. Every screen shows the latest until it is dismissed. */
export class Notices {
  readonly state = createStore<{ messages: string[] }>(() => ({ messages: [] }));

  post(message: string): void {
    this.state.setState({ messages: [...this.others(message), message] });
  }

  dismiss(message: string): void {
    if (this.state.getState().messages.includes(message))
      this.state.setState({ messages: this.others(message) });
  }

  private others(message: string): string[] {
    return this.state.getState().messages.filter(other => other !== message);
  }
}
