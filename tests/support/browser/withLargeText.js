const FONT_SCALE = 2;

// Runs in the page. react-native-web ignores font scaling, so this applies it as a phone would,
// within the limits that each element's React props set.
function scaleText(fontScale) {
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  return [...document.querySelectorAll('[dir=auto]')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getScale(element);
    const scaled = {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
    };
    // An animation overrides the styles without touching what React set.
    return element.animate([scaled], { fill: 'forwards' });
  });
}

/** Runs `task` while the page's text is at 200%. */
export async function withLargeText(page, task) {
  const animations = await page.evaluateHandle(scaleText, FONT_SCALE);
  await task();
  await animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
