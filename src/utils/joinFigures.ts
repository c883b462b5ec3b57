const NO_BREAK_SPACE = '\u00a0';

/** Joins short figures such as "top-k 40" with dots, so that a line breaks only after a dot. */
export function joinFigures(figures: readonly string[]): string {
  return figures
    .map(figure => figure.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}
