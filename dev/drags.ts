/** How far a mouse may stray and still have tapped. */
const SLOP = 10;

/** On a phone a swipe cancels the press under it. A browser would end it with a click. */
export function dropClicksAfterDrags(): void {
  let [start, dragged] = [0, false];
  document.addEventListener('pointerdown', ({ clientX }) => ([start, dragged] = [clientX, false]), true);
  document.addEventListener(
    'pointermove',
    ({ clientX }) => (dragged ||= Math.abs(clientX - start) > SLOP),
    true,
  );
  document.addEventListener(
    'click',
    (event) => {
      // A click that a key made has no count.
      if (event.detail > 0 && dragged) event.stopPropagation();
    },
    true,
  );
}
