import {
  MAX_FONT_SCALES,
  typography,
  type TextVariant,
} from '../../src/theme/typography';

const SCALED_PROPERTIES = ['fontSize', 'lineHeight'] as const;

/** Returns the limit that the app sets for text of this size, or Infinity. */
const getMaxScale = (fontSize: number): number => {
  const variant = (Object.keys(typography) as TextVariant[]).find(
    name => typography[name].fontSize === fontSize,
  );
  return (variant && MAX_FONT_SCALES[variant]) ?? Infinity;
};

const scaleElement = (element: HTMLElement, scale: number): void => {
  SCALED_PROPERTIES.forEach(property => (element.style[property] = ''));
  const style = getComputedStyle(element);
  const sizes = SCALED_PROPERTIES.map(property => parseFloat(style[property]));
  const factor = Math.min(scale, getMaxScale(sizes[0]));
  SCALED_PROPERTIES.forEach((property, index) => {
    element.style[property] = `${sizes[index] * factor}px`;
  });
};

/**
 * Scales all text as a phone's text size setting does, which a browser lacks.
 * Returns a function that changes the scale.
 */
export const simulateTextScale = (): ((scale: number) => void) => {
  let currentScale = 1;
  const scaleAllText = (): void =>
    document
      .querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')
      .forEach(element => scaleElement(element, currentScale));
  const observer = new MutationObserver(scaleAllText);

  return scale => {
    if (scale !== currentScale) {
      currentScale = scale;
      scaleAllText();
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['class'],
      });
    }
  };
};
