import type { JsonValue } from '../../types/json';
import type { ToolArguments } from '../../types/skill';

const PLACEHOLDER_PATTERN = /\{([A-Za-z][\w-]*)\}/g;

/** The parameter names in the `{name}` placeholders of every string in `template`. */
export function listPlaceholders(template: JsonValue): string[] {
  return Array.from(
    JSON.stringify(template).matchAll(PLACEHOLDER_PATTERN),
    match => match[0].slice(1, -1),
  );
}

/** The parameter name when `text` is one placeholder and nothing else. */
export function getSolePlaceholder(text: string): string | undefined {
  const [name] = listPlaceholders(text);
  return text === `{${name}}` ? name : undefined;
}

/** Ignores inherited members, since a parameter may be named `constructor`. */
export function getArgument(
  toolArguments: ToolArguments,
  name: string,
): JsonValue | undefined {
  return Object.hasOwn(toolArguments, name) ? toolArguments[name] : undefined;
}

function formatArgument(value: JsonValue | undefined): string {
  if (Array.isArray(value)) {
    return value.map(formatArgument).join(',');
  }
  return typeof value === 'object'
    ? JSON.stringify(value)
    : String(value ?? '');
}

/** Substitutes in one pass, so a placeholder inside an argument stays text. */
export function fillTextTemplate(
  template: string,
  toolArguments: ToolArguments,
  encodeValue: (text: string) => string = text => text,
): string {
  return template.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) =>
    encodeValue(formatArgument(getArgument(toolArguments, name))),
  );
}

/** A string that is a sole placeholder takes its argument's type, and is omitted when the argument is absent. */
export function fillJsonTemplate(
  template: JsonValue,
  toolArguments: ToolArguments,
): JsonValue | undefined {
  if (typeof template === 'string') {
    const name = getSolePlaceholder(template);
    return name === undefined
      ? fillTextTemplate(template, toolArguments)
      : getArgument(toolArguments, name);
  }
  if (Array.isArray(template)) {
    return template
      .map(item => fillJsonTemplate(item, toolArguments))
      .filter(item => item !== undefined);
  }
  if (typeof template !== 'object' || template === null) {
    return template;
  }
  return Object.fromEntries(
    Object.entries(template).flatMap(([key, value]) => {
      const filledValue = fillJsonTemplate(value, toolArguments);
      return filledValue === undefined ? [] : [[key, filledValue]];
    }),
  );
}
