/**
 * Keeps a browser's keyboard out of what a sheet or dialog covers. That takes `inert`, which restyles a
 * whole screen, so it is set only for the moment of the key.
 */
export function keepKeysOnTopLayer(event: KeyboardEvent): void {
  for (const layer of document.querySelectorAll<HTMLElement>(
    '[data-testid="layer"][aria-hidden="true"]:not([inert])',
  )) {
    if (event.target instanceof HTMLElement && layer.contains(event.target)) {
      event.target.blur();
      event.stopPropagation();
    }
    layer.inert = true;
    setTimeout(() => (layer.inert = false));
  }
}
