// Each function runs in the page and returns one line for each problem on the visible screen.

export function findSmallControls(minSize: number): string[] {
  const selector = 'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=slider]';
  return [...document.querySelectorAll(selector)].flatMap(control => {
    const {width, height} = control.getBoundingClientRect();
    // Percentage widths are short of a whole point by a rounding error.
    const isSmall = control.checkVisibility() && Math.min(width, height) < minSize - 0.1;
    return isSmall ? `${control.ariaLabel ?? control.textContent}: ${width} x ${height}` : [];
  });
}

/** Finds the text, controls and icons that extend past an ancestor that clips them and cannot scroll to them. */
export function findClippedContent(): string[] {
  const TOLERANCE = 1;
  const AXES = [
    {overflow: 'overflowX', start: 'left', end: 'right'},
    {overflow: 'overflowY', start: 'top', end: 'bottom'},
  ] as const;

  function isClipped(bounds: DOMRect, container: Element | null, axis: (typeof AXES)[number]): boolean {
    if (container === null) {
      return false;
    }
    const style = getComputedStyle(container);
    const containerBounds = container.getBoundingClientRect();
    const hasEllipsis = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
    const isSwiped = new DOMMatrix(style.transform).e !== 0;
    if (isSwiped) {
      return false;
    }
    if (hasEllipsis || style[axis.overflow] === 'auto') {
      return isClipped(containerBounds, container.parentElement, axis);
    }
    const isOutside =
      bounds[axis.start] < containerBounds[axis.start] - TOLERANCE ||
      bounds[axis.end] > containerBounds[axis.end] + TOLERANCE;
    return (style[axis.overflow] !== 'visible' && isOutside) || isClipped(bounds, container.parentElement, axis);
  }

  function getTextBounds(element: Element): DOMRect {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect();
  }

  return [...document.querySelectorAll('[dir=auto], button, input, textarea, svg, [role=radio], [role=checkbox]')]
    .filter(element => element.checkVisibility())
    .filter(element => {
      const isText = element.matches('[dir=auto]:not(input, textarea)');
      const bounds = isText ? getTextBounds(element) : element.getBoundingClientRect();
      // A focused field scrolls its own text.
      const hidesLines =
        element.matches('textarea:not(:focus)') && element.scrollHeight > element.clientHeight + TOLERANCE;
      return (
        hidesLines ||
        (bounds.width > 0 && AXES.some(axis => isClipped(bounds, isText ? element : element.parentElement, axis)))
      );
    })
    .map(element => `${element.localName}: ${(element.ariaLabel ?? element.textContent).slice(0, 60)}`);
}

/** Finds the words of up to `maxLength` letters that wrap in the middle. A longer word may exceed a whole line. */
export function findSplitWords(maxLength: number): string[] {
  const splitWords = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node !== null; node = walker.nextNode()) {
    if (node.parentElement?.closest('svg, textarea, [hidden]')) {
      continue;
    }
    for (const {0: word, index} of (node.textContent ?? '').matchAll(/[\p{L}\d]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineOffsets = new Set([...range.getClientRects()].map(({top}) => top));
      if (word.length <= maxLength && lineOffsets.size > 1) {
        splitWords.add(word);
      }
    }
  }
  return [...splitWords];
}

/** Whether a tap on the center or near any edge of `element` would reach it. */
export function isUncovered(element: Element): boolean {
  const {left, right, top, bottom} = element.getBoundingClientRect();
  const centerX = (left + right) / 2;
  const centerY = (top + bottom) / 2;
  const points = [
    [centerX, centerY],
    [centerX, top + 1],
    [centerX, bottom - 1],
    [left + 1, centerY],
    [right - 1, centerY],
  ] as const;
  return points.every(([x, y]) => element.contains(document.elementFromPoint(x, y)));
}
