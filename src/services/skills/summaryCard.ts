import { z } from 'zod';
import type { JsonValue } from '../../types/json';
import type { ToolArguments } from '../../types/skill';
import type { Summary } from '../../types/toolPayload';

const MAX_FIGURE_LENGTH = 16;

const figureListSchema = z.array(
  z.object({ label: z.string(), value: z.union([z.string(), z.number()]) }),
);

/** For example "Prep minutes" for `prep_minutes` or `prepMinutes`. */
export function formatIdentifier(name: string): string {
  const words = name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[_-]+/g, ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function formatValue(value: JsonValue): string {
  if (typeof value === 'boolean') {
    return value ? '✓' : '✗';
  }
  if (typeof value === 'object') {
    return Object.values(value ?? {})
      .map(formatValue)
      .join(' · ');
  }
  return String(value).trim();
}

/** Lays out any arguments by their shape: short values become figures, lists and long text become sections. */
export function createSummary(
  toolArguments: ToolArguments,
  defaultTitle: string,
): Summary {
  const { title = '', subtitle = '', ...otherArguments } = toolArguments;
  const summary: Summary = {
    title: formatValue(title) || defaultTitle,
    subtitle: formatValue(subtitle),
    figures: [],
    sections: [],
  };
  for (const [name, argument] of Object.entries(otherArguments)) {
    const label = formatIdentifier(name);
    const figures = figureListSchema.safeParse(argument).data;
    const items = (Array.isArray(argument) ? argument : [argument])
      .map(formatValue)
      .filter(Boolean);
    const [firstItem] = items;
    if (firstItem === undefined) {
      continue;
    }
    if (figures !== undefined) {
      summary.figures.push(
        ...figures.map(figure => ({
          label: figure.label,
          value: formatValue(figure.value),
        })),
      );
    } else if (
      !Array.isArray(argument) &&
      firstItem.length <= MAX_FIGURE_LENGTH
    ) {
      summary.figures.push({ label, value: firstItem });
    } else {
      summary.sections.push({ heading: label, items });
    }
  }
  return summary;
}
