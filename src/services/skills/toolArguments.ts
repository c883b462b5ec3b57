import { z } from 'zod';
import type { ToolArguments, ToolParameter } from '../../types/skill';
import { AppError } from '../../utils/appError';
import { formatFieldPath } from './fieldError';

const SCALAR_LITERAL_PATTERN = /^(true|false|-?(0|[1-9]\d*)(\.\d+)?)$/;

function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Corrects what small models get wrong without ambiguity: a scalar in or out of quotes, and null for an
 * omitted argument. Undeclared properties are dropped, so that they never leave the phone.
 */
function normalizeValue(
  value: unknown,
  { type, items, properties }: ToolParameter,
): unknown {
  if (Array.isArray(value)) {
    return items ? value.map(item => normalizeValue(item, items)) : value;
  }
  if (isPlainObject(value) && properties) {
    const entries = Object.entries(properties)
      .filter(([name]) => Object.hasOwn(value, name) && value[name] !== null)
      .map(([name, property]) => [name, normalizeValue(value[name], property)]);
    // Without a prototype, an omitted parameter named `constructor` reads as undefined.
    return Object.assign(Object.create(null), Object.fromEntries(entries));
  }
  if (type === 'string') {
    return typeof value === 'number' || typeof value === 'boolean'
      ? String(value)
      : value;
  }
  return typeof value === 'string' && SCALAR_LITERAL_PATTERN.test(value)
    ? JSON.parse(value)
    : value;
}

function parseArgumentsJson(argumentsJson: string): unknown {
  try {
    return JSON.parse(argumentsJson.trim() || '{}');
  } catch {
    throw new AppError(
      'toolArgumentsInvalid',
      'The arguments are not valid JSON',
    );
  }
}

/** Throws `toolArgumentsInvalid` with a message from which the model can correct its call. */
export function parseToolArguments(
  argumentsJson: string,
  parameters: ToolParameter,
): ToolArguments {
  const value = normalizeValue(parseArgumentsJson(argumentsJson), parameters);
  const result = z
    .fromJSONSchema(parameters as z.core.JSONSchema.JSONSchema)
    .safeParse(value);
  if (!result.success) {
    const problems = result.error.issues.map(
      issue =>
        `${formatFieldPath(issue.path) || 'arguments'}: ${issue.message}`,
    );
    throw new AppError('toolArgumentsInvalid', problems.join('; '));
  }
  return result.data as ToolArguments;
}
