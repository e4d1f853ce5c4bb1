type Save = (error: unknown) => Promise<void>;

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
    onHandled(id: number): void;
  }): void;
}

function saveBeforeCrash(save: Save): void {
  const crash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(
    (error, isFatal) => void save(error).finally(() => crash(error, isFatal))
  );
}

function saveRejections(save: Save): void {
  const hermes: Hermes | null = typeof HermesInternal === 'undefined' ? null : HermesInternal;
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => void save(error),
    // Without this, Hermes warns of each rejection that is handled late.
    onHandled: () => {},
  });
}

/** Passes on each throw and each rejection that nothing caught. */
export function watchUncaught(save: Save): void {
  saveBeforeCrash(save);
  // Hermes has one tracker. In development it is taken, and shows rejections on the screen.
  if (!__DEV__) saveRejections(save);
}
