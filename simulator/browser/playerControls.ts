const CONTROLS_HEIGHT = 72;

/** On Android a player's scrubber keeps its touches from the gestures around it. A browser's does not. */
export function keepGesturesOffPlayerControls(): void {
  function guard(event: PointerEvent): void {
    const { target, clientY } = event;
    const isOnControls =
      target instanceof HTMLVideoElement &&
      clientY > target.getBoundingClientRect().bottom - CONTROLS_HEIGHT;
    if (isOnControls) event.stopPropagation();
  }
  for (const type of ['pointerdown', 'pointermove'] as const)
    document.addEventListener(type, guard, true);
}
