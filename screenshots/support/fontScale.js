/**
 * Runs in the page. Scales text as a phone does, within each element's React Native props. Text
 * that mounts before the next call is scaled too.
 */
export function applyFontScale(fontScale) {
  const maxScales = new Map();

  // The props do not reach the DOM, so they are read from React's tree. The walk starts at the
  // root, because the fiber that an element points to can hold the previous render's props.
  function collectMaxScales(fiber, inheritedScale) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    const maxScale = allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? inheritedScale);
    maxScales.set(fiber.stateNode, maxScale);
    for (let child = fiber.child; child; child = child.sibling) collectMaxScales(child, maxScale);
  }

  function getRootFiber() {
    const container = document.getElementById('root');
    const fiberKey = Object.keys(container).find((key) => key.startsWith('__reactContainer'));
    return container[fiberKey].stateNode.current;
  }

  const hasText = (element) =>
    element.matches('input, textarea') ||
    [...element.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);

  function createRule(element, index) {
    const scale = Math.min(fontScale, maxScales.get(element) ?? Infinity);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  }

  function resetText() {
    document.adoptedStyleSheets = [];
    for (const element of document.querySelectorAll('[data-text-index]')) {
      delete element.dataset.textIndex;
    }
  }

  function scaleText() {
    resetText();
    collectMaxScales(getRootFiber(), Infinity);
    const elements = [...document.querySelectorAll('body :not(svg *)')].filter(hasText);
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(elements.map(createRule).join('\n'));
    document.adoptedStyleSheets = [styleSheet];
  }

  document.documentElement.dataset.fontScale = fontScale;
  globalThis.textObserver?.disconnect();
  if (fontScale === 1) {
    resetText();
  } else {
    scaleText();
    globalThis.textObserver = new MutationObserver(scaleText);
    globalThis.textObserver.observe(document.body, { childList: true, subtree: true });
  }
  window.visualViewport.dispatchEvent(new Event('resize'));
}
