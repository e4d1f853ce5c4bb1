/** Passes on each throw and each rejection that nothing caught. The console still shows them. */
export function watchUncaught(save: (error: unknown) => Promise<void>): void {
  window.addEventListener('unhandledrejection', ({ reason }) => void save(reason));
  // The browser's own warnings, such as a ResizeObserver's, come with no error.
  window.addEventListener('error', ({ error }) => void (error && save(error)));
}
