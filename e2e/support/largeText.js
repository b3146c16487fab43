function installTextScaling(fontScale) {
  // The week cells and the tab labels set maxFontSizeMultiplier, and icons never scale.
  const UNSCALED_SELECTOR =
    '[data-testid=week-overview] *, [role=tab] *, [style*=material-community]';
  const scaledElements = new WeakSet();

  function scaleProperties(selector, propertyNames) {
    for (const element of document.querySelectorAll(`:is(${selector}):not(${UNSCALED_SELECTOR})`)) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        const computedStyle = getComputedStyle(element);
        for (const name of propertyNames.filter((key) => computedStyle[key].endsWith('px'))) {
          element.style[name] = `${parseFloat(computedStyle[name]) * fontScale}px`;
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
