/** Joins the parts of an accessible name with commas, at which a screen reader pauses. */
export const joinLabelParts = (...parts: (string | undefined)[]): string =>
  parts.filter(Boolean).join(', ');
