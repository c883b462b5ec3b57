export interface NumberRange {
  min: number;
  max: number;
  /** Digits after the decimal separator; 0 allows integers only. */
  fractionDigits: number;
}

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,]\d{3})+$/;

export function clampToRange(
  value: number,
  { min, max, fractionDigits }: NumberRange,
): number {
  return Number(Math.min(max, Math.max(min, value)).toFixed(fractionDigits));
}

/** Reads a typed number, with a decimal point or comma, and clamps it. Null when `text` is no number. */
export function parseRangeInput(
  text: string,
  range: NumberRange,
): number | null {
  const compactText = text.normalize('NFKC').replace(/\s/g, '');
  const hasThousandsSeparators =
    range.fractionDigits === 0 && GROUPED_INTEGER_PATTERN.test(compactText);
  const decimalText = hasThousandsSeparators
    ? compactText.replace(/[.,]/g, '')
    : compactText.replace(',', '.');
  return DECIMAL_PATTERN.test(decimalText)
    ? clampToRange(Number(decimalText), range)
    : null;
}
