function installTextScaling(fontScale) {
  // The maxFontSizeMultiplier values of the app and of Paper, which do not reach the DOM.
  const MAX_SCALES = [
    ['[role=tab] *, [dir][aria-hidden=true]', 1],
    ['[data-testid=calendar] *', 1.25],
    ['[data-testid=screen-title], [data-testid=screen-subtitle]', 1.4],
    ['[data-testid=field-label]', 1.5],
  ];
  const scaledElements = new WeakSet();

  function scaleProperties(selector, propertyNames) {
    for (const element of document.querySelectorAll(selector)) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        const scale =
          MAX_SCALES.find(([limitedSelector]) => element.matches(limitedSelector))?.[1] ??
          fontScale;
        const computedStyle = getComputedStyle(element);
        for (const name of propertyNames.filter((key) => computedStyle[key].endsWith('px'))) {
          element.style[name] = `${parseFloat(computedStyle[name]) * scale}px`;
        }
      }
    }
  }

  new MutationObserver(() => {
    scaleProperties('[dir=auto], span[style*=font-size]', ['fontSize', 'lineHeight']);
    // FlexibleRow multiplies its item width by the font scale.
    scaleProperties('[style*=flex-basis]', ['flexBasis']);
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates a phone's 200% font scale, which react-native-web does not have. */
export function enableLargeText(page) {
  return page.addInitScript(installTextScaling, 2);
}
