const NO_BREAK_SPACE = '\u00A0';

/** Joins short details, as in "Dutch · 951 KB", so that a line breaks only between them. */
export function joinDetails(...details: (string | undefined)[]): string {
  return details
    .filter(detail => detail !== undefined)
    .map(detail => detail.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}
