/** Runs in the page. Lists what is wider than the screen, spills out of its parent or is cut. */
export function findLayoutFaults() {
  const isSideScroller = element =>
    ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
  const faults = [];

  function inspectElement(element, limits) {
    const box = element.getBoundingClientRect();
    const ownText = [...element.childNodes]
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .map(node => node.data)
      .join('')
      .trim();
    const isContent = ownText || element.matches('svg, input, textarea');
    const isOutside = box.left < limits.left - 1 || box.right > limits.right + 1;
    const isCut =
      ownText &&
      element.clientWidth > 0 &&
      element.scrollWidth > element.clientWidth + 1 &&
      getComputedStyle(element).textOverflow !== 'ellipsis';
    if (box.width > 0 && isContent && (isOutside || isCut)) {
      faults.push(
        ownText.slice(0, 60) || element.closest('[aria-label]')?.ariaLabel || element.tagName,
      );
    }
    // A chart's canvas is wider than its drawing, and is clipped.
    if (element.matches('svg, [data-testid=chart]')) {
      return;
    }
    const hasSurface = getComputedStyle(element).borderRadius !== '0px' && box.width > 0;
    const surfaceLimits = hasSurface
      ? { left: Math.max(limits.left, box.left), right: Math.min(limits.right, box.right) }
      : limits;
    const childLimits = isSideScroller(element)
      ? { left: -Infinity, right: Infinity }
      : surfaceLimits;
    [...element.children].forEach(child => inspectElement(child, childLimits));
  }

  inspectElement(document.body, { left: 0, right: innerWidth });
  return faults;
}
