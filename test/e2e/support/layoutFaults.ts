/** Runs in the page. Lists amounts that wrap or are cut, text that leaves its box, and targets under 44 high. */
export function findLayoutFaults() {
  const isLive = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[inert], [aria-hidden=true], [role=img]');
  const scrollsAcross = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsAcross(element.parentElement));
  const faults = [];

  for (const text of [...document.querySelectorAll('[dir=auto]:not(input, textarea)')].filter(isLive)) {
    const words = text.textContent;
    const box = text.getBoundingClientRect();
    const isAmount = /^[+−]?\$[\d,.]+$/.test(words);
    const isCut = text.scrollWidth > text.clientWidth + 1;
    if (isAmount && (isCut || box.height > 1.6 * parseFloat(getComputedStyle(text).lineHeight)))
      faults.push(`amount cut or wrapped: ${words}`);
    if (isCut && getComputedStyle(text).overflowX === 'visible') faults.push(`text spills: ${words}`);
    if (isCut && text.dataset.testid === 'button-text') faults.push(`button label cut: ${words}`);
    if (!scrollsAcross(text) && (box.right > innerWidth + 1 || box.left < -1))
      faults.push(`off the screen: ${words}`);
  }
  for (const control of [
    ...document.querySelectorAll('button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]'),
  ].filter(isLive)) {
    if (control.inputMode === 'decimal' && control.scrollWidth > control.clientWidth + 1)
      faults.push(`amount cut: ${control.value}`);
    if (control.getBoundingClientRect().height < 43.5)
      faults.push(`target too small: ${control.ariaLabel ?? control.textContent}`);
  }
  // A browser draws text that stands outside <Text>, and a phone does not.
  for (const view of document.querySelectorAll('#root :is(div, button, main, section):not([dir])')) {
    const loose = [...view.childNodes].find((node) => node.nodeType === Node.TEXT_NODE);
    if (loose) faults.push(`text outside <Text>: "${loose.data}"`);
  }
  return faults;
}

/** Runs in the page. How much taller the window must be for the screen to need no scrolling. */
export function hiddenHeight() {
  const scrollers = [...document.querySelectorAll('[role=main] div')].filter(
    (element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[inert]') &&
      getComputedStyle(element).overflowY === 'auto',
  );
  return Math.min(
    Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight)),
    1200,
  );
}
