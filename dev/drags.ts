/** How far a mouse may stray and still have tapped. */
const SLOP = 10;

/** On a phone a swipe cancels the press under it. A browser would end it with a click. */
export function dropClicksAfterDrags(): void {
  let start = 0;
  document.addEventListener('pointerdown', ({ clientX }) => (start = clientX), true);
  document.addEventListener(
    'click',
    (event) => {
      // A click that a key made has no count.
      if (event.detail > 0 && Math.abs(event.clientX - start) > SLOP) event.stopPropagation();
    },
    true,
  );
}
