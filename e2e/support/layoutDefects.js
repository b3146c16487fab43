function collectLayoutDefects() {
  const TOLERANCE_PX = 2;
  const root = document.querySelector('[role=dialog], [role=menu]') ?? document.body;

  const findScrollContainer = (element) =>
    !element || /auto|scroll/.test(getComputedStyle(element).overflowY)
      ? element
      : findScrollContainer(element.parentElement);

  const texts = [...root.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((element) => !element.closest('[aria-hidden=true], [role=tab]'))
    .filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    )
    .filter((element) => element.textContent.trim() !== '')
    .map((element) => ({
      element,
      box: element.getBoundingClientRect(),
      container: findScrollContainer(element),
    }));

  function isClipped({ element, box }) {
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    const isPreview = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
    const isOverflowing = element.scrollWidth > element.clientWidth + TOLERANCE_PX;
    return (
      box.left < -TOLERANCE_PX ||
      box.right > innerWidth + TOLERANCE_PX ||
      (isOverflowing && !isPreview)
    );
  }

  const hasIntersection = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE_PX &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE_PX;

  return texts.flatMap((text, index) => [
    ...(isClipped(text) ? [`"${text.element.textContent}" is clipped`] : []),
    ...texts
      .slice(index + 1)
      .filter((other) => other.container === text.container && hasIntersection(text.box, other.box))
      .map((other) => `"${text.element.textContent}" overlaps "${other.element.textContent}"`),
  ]);
}

/** Returns a description of each text on the current screen that is clipped or overlaps another. */
export function findLayoutDefects(page) {
  return page.evaluate(collectLayoutDefects);
}
