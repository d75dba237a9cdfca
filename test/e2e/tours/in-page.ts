// These run inside the page.

/** Text in the active layer that is cut off or spills out and, at the usual size, words split across lines. */
export function findBadText({ enlarged, wholeWords = !enlarged }) {
  const faults = [];
  const boxesOf = (node, start, end) => {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((box) => box.width > 0);
  };
  const spills = (element, boxes) => {
    let [across, down] = [true, true];
    for (let parent = element; parent && (across || down); parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (['inline', 'contents'].includes(style.display)) continue;
      across &&= !/auto|scroll/.test(style.overflowX);
      // An excerpt of several lines is cut on purpose.
      down &&= !/auto|scroll/.test(style.overflowY) && style.webkitLineClamp === 'none';
      const frame = parent.getBoundingClientRect();
      for (const box of boxes) {
        const middle = (box.top + box.bottom) / 2;
        if (across && (box.left < frame.left - 1 || box.right > frame.right + 1)) return true;
        if (down && (middle < frame.top || middle > frame.bottom)) return true;
      }
      // A list places its rows itself, a moment after they change size.
      down &&= style.position !== 'absolute';
    }
    return false;
  };

  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!element.checkVisibility() || element.closest('[inert], textarea, [aria-hidden=true] main')) continue;
    // On a phone the tab bar keeps its size, like the system's.
    if (enlarged && element.closest('nav')) continue;
    const piecesOf = (pattern) =>
      [...node.data.matchAll(pattern)].map((match) =>
        boxesOf(node, match.index, match.index + match[0].length),
      );
    if (spills(element, piecesOf(/\S+/g).flat())) faults.push(`clipped: ${node.data}`);
    const words = !wholeWords
      ? []
      : piecesOf(/(?<![\p{sc=Latin}\d.,])[\p{sc=Latin}\d.,]{2,22}(?![\p{sc=Latin}\d.,])/gu);
    if (words.some((boxes) => boxes.at(-1)?.top > boxes[0]?.top + 5)) faults.push(`split word: ${node.data}`);
  }
  return faults;
}

/** The first few elements that break each of axe's rules. */
export async function findAccessFaults() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.slice(0, 3).map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/** Enlarges every font size and line height, as a phone's text size setting does. Returns the way back. */
export function enlargeText({ growth, pageTitle }) {
  const originals = [];
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (!style?.[property].endsWith('px')) continue;
      const size = parseFloat(style[property]);
      originals.push([style, property, style[property]]);
      style[property] = `${size * (size === pageTitle[property] ? growth.pageTitle : growth.text)}px`;
    }
  }
  return () => originals.forEach(([style, property, value]) => (style[property] = value));
}

/** Resolves once the page has gone three frames without changing. */
export async function stillness() {
  let quietFrames = 0;
  const observer = new MutationObserver(() => (quietFrames = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  // A finished transition can stay listed for good.
  const moving = () => document.getAnimations().some(({ playState }) => playState === 'running');
  while (quietFrames++ < 3 || moving()) await new Promise(requestAnimationFrame);
  observer.disconnect();
}
