const LARGE = 1.6;
// Headings and the tab bar stop growing sooner.
const HEADING = 1.3;
const TAB = 1.2;

/** A browser has no text-size setting for the app, so its sizes are scaled as a phone would. */
function enlargeText(page) {
  const rule = (selector, size, scale) =>
    `${selector} { font-size: ${
      size * scale
    }px !important; line-height: 1.4 !important }`;
  const sized = size => `[class*="text-[${size}px]"]`;
  const rules = [
    ...[12, 14, 16].map(size => rule(sized(size), size, LARGE)),
    ...[20, 28, 36].map(size => rule(sized(size), size, HEADING)),
    rule(`[role=tab] ${sized(12)}`, 12, TAB),
    rule(`.h-8.w-8 > ${sized(14)}`, 14, 1),
  ];
  return page.addStyleTag({ content: rules.join('\n') });
}

/** The texts that stick out of the screen's sides, unless they scroll sideways. */
const textPastTheEdge = page =>
  page.evaluate(() => {
    const scrollsSideways = element =>
      element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement));
    return Array.from(document.querySelectorAll('[dir=auto]'))
      .filter(text => {
        const { left, right } = text.getBoundingClientRect();
        return (
          (left < -1 || right > innerWidth + 1) &&
          !text.closest('[aria-hidden=true]') &&
          !scrollsSideways(text)
        );
      })
      .map(text => text.textContent);
  });

module.exports = { enlargeText, textPastTheEdge };
