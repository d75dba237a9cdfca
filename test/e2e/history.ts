// When the app goes back, the browser's history follows a moment later. That step would cancel a load
// that a test has begun meanwhile, or undo it.

/** Runs at the start of each page. */
export function watchHistory() {
  const go = history.go.bind(history);
  let step;
  history.go = (distance) => {
    step = new Promise((resolve) => addEventListener('popstate', () => resolve(), { once: true }));
    go(distance);
  };
  window.stopHistory = () => {
    history.go = () => {};
    return step;
  };
}

/** Before a page is left: waits for any step that is under way, and lets no other begin. */
export const stopHistory = (page) => page.evaluate(() => window.stopHistory?.());
