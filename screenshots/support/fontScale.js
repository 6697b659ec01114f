/** Runs in the page. Scales text as a phone does, within each element's React Native props. */
export function applyFontScale(fontScale) {
  function getMaxScale(element) {
    // The props do not reach the DOM, so they are read from React's tree.
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const hasText = (element) =>
    element.matches('input, textarea') ||
    [...element.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);

  function createRule(element, index) {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  }

  document.documentElement.dataset.fontScale = fontScale;
  document.adoptedStyleSheets = [];
  if (fontScale !== 1) {
    const elements = [...document.querySelectorAll('body :not(svg *)')].filter(hasText);
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(elements.map(createRule).join('\n'));
    document.adoptedStyleSheets = [styleSheet];
  }
  window.visualViewport.dispatchEvent(new Event('resize'));
}
