/**
 * On Android a screen beneath another keeps its layout. The router's web build takes it away, and a
 * list there would then measure its rows as empty and draw them all.
 */
export function keepCoveredScreensLaidOut(): void {
  document.head.appendChild(document.createElement('style')).textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
}
