export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ScreenMeasurements {
  controls: { label: string; hasRole: boolean; bounds: Bounds }[];
  machineNumbers: { text: string; isClipped: boolean }[];
  texts: { text: string; bounds: Bounds }[];
}

/** Measures the elements that the user can reach. It runs in the page, so it is self-contained. */
export function measureScreen(): ScreenMeasurements {
  const CONTROL_SELECTOR =
    'input, textarea, button, [tabindex="0"]:not([role="none"], [role="presentation"])';
  const LIST_FADE_HEIGHT = 24;
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;

  function findElements(selector: string): Element[] {
    return [...root.querySelectorAll(selector)].filter(element =>
      element.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
    );
  }

  function getClippingElements(element: Element | null): Element[] {
    if (element === null) {
      return [];
    }
    const ancestors = getClippingElements(element.parentElement);
    return getComputedStyle(element).overflowX === 'visible' ? ancestors : [element, ...ancestors];
  }

  function createContentRange(element: Element): Range {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range;
  }

  function isClipped(element: Element): boolean {
    const range = createContentRange(element);
    const { left, right } = range.getBoundingClientRect();
    const lineCount = new Set([...range.getClientRects()].map(line => line.top)).size;
    const isCutOff = getClippingElements(element)
      .map(container => container.getBoundingClientRect())
      .some(container => left < container.left - 1 || right > container.right + 1);
    return lineCount > 1 || isCutOff;
  }

  function hasOwnText(element: Element): boolean {
    return [...element.childNodes].some(node => node instanceof Text && node.data.trim() !== '');
  }

  /** Excludes the element's empty space, and text that overflows the element. */
  function getTextBounds(element: Element): Bounds {
    const box = element.getBoundingClientRect();
    const { x, y, right, bottom } = createContentRange(element).getBoundingClientRect();
    return {
      x,
      y,
      width: Math.min(right, box.right) - x,
      height: Math.min(bottom, box.bottom) - y,
    };
  }

  function isUncovered(element: Element): boolean {
    const { x, y, width, height } = getTextBounds(element);
    const topElement = document.elementFromPoint(x + width / 2, y + height / 2);
    return element.contains(topElement) || Boolean(topElement?.contains(element));
  }

  function isUnderListFade(element: Element): boolean {
    const { top, bottom } = element.getBoundingClientRect();
    return getClippingElements(element)
      .filter(
        container =>
          container.scrollHeight > container.clientHeight + LIST_FADE_HEIGHT &&
          container !== element,
      )
      .map(list => list.getBoundingClientRect())
      .some(list => top < list.top + LIST_FADE_HEIGHT || bottom > list.bottom - LIST_FADE_HEIGHT);
  }

  function isAccessible(element: Element): boolean {
    return element.closest('[aria-hidden="true"]') === null;
  }

  return {
    controls: findElements(CONTROL_SELECTOR)
      .filter(isAccessible)
      .map(element => ({
        label: element.ariaLabel ?? element.textContent.trim(),
        hasRole: element.matches('[role], input, textarea, button'),
        bounds: element.getBoundingClientRect().toJSON(),
      })),
    machineNumbers: findElements('[data-testid="machine-number"]')
      .filter(isAccessible)
      .map(element => ({ text: element.textContent, isClipped: isClipped(element) })),
    // WCAG exempts disabled controls and decoration, such as the initial in artwork.
    texts: findElements(':not([aria-disabled="true"] *, [data-testid="artwork-initial"])')
      .filter(element => hasOwnText(element) && isUncovered(element) && !isUnderListFade(element))
      .map(element => ({
        text: element.textContent,
        bounds: getTextBounds(element),
      })),
  };
}
