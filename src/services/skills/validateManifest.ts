import type { JsonValue } from '../../types/json';
import {
  manifestSchema,
  type DeviceTool,
  type HttpTool,
  type SkillManifest,
  type SkillTool,
  type ToolParameter,
} from '../../types/skill';
import { DEVICE_ACTION_TOOLS } from '../actions/actionTools';
import { findActionTool, getToolParameters } from './deviceTool';
import {
  convertZodError,
  createFieldError,
  type FieldPath,
} from './fieldError';
import { parseUrlTemplate } from './requestTemplate';
import { listPlaceholders } from './template';

const MAX_JSON_DEPTH = 20;
/** Headers that select the server or frame the request. */
const RESERVED_HEADER_PATTERN =
  /^(host|cookie|connection|content-length|transfer-encoding|proxy-.*)$/i;
const HEADER_NAME_PATTERN = /^[\w-]+$/;
const HEADER_VALUE_PATTERN = /^[\x20-\x7e]*$/;

/** Templates and defaults are processed recursively, so unbounded nesting would overflow the stack. */
function assertNestingDepth(value: unknown, path: FieldPath): void {
  if (typeof value !== 'object' || value === null) {
    return;
  }
  if (path.length > MAX_JSON_DEPTH) {
    throw createFieldError('skillFieldTooDeep', path, {
      limit: MAX_JSON_DEPTH,
    });
  }
  for (const [key, child] of Object.entries(value)) {
    assertNestingDepth(child, [
      ...path,
      Array.isArray(value) ? Number(key) : key,
    ]);
  }
}

function assertDeclared(
  names: string[],
  { properties = {} }: ToolParameter,
  path: FieldPath,
): void {
  const name = names.find(candidate => !Object.hasOwn(properties, candidate));
  if (name !== undefined) {
    throw createFieldError('skillParameterUndeclared', path, { name });
  }
}

function validateTemplate(
  template: JsonValue,
  tool: SkillTool,
  path: FieldPath,
): void {
  assertDeclared(listPlaceholders(template), tool.parameters, path);
}

function validateHttpTool(tool: HttpTool, path: FieldPath): void {
  const { method, url, headers, body } = tool.request;
  if (parseUrlTemplate(url) === null) {
    throw createFieldError('skillRequestUrlInvalid', [...path, 'url']);
  }
  validateTemplate(url, tool, [...path, 'url']);
  for (const [name, value] of Object.entries(headers)) {
    const isWellFormed =
      HEADER_NAME_PATTERN.test(name) && HEADER_VALUE_PATTERN.test(value);
    if (
      !isWellFormed ||
      RESERVED_HEADER_PATTERN.test(name) ||
      listPlaceholders(value).length > 0
    ) {
      throw createFieldError('skillHeaderInvalid', [...path, 'headers', name]);
    }
  }
  if (body !== undefined) {
    if (method !== 'POST') {
      throw createFieldError('skillBodyNeedsPost', [...path, 'body']);
    }
    validateTemplate(body, tool, [...path, 'body']);
  }
}

function validateDeviceTool(tool: DeviceTool, path: FieldPath): void {
  const actionTool = findActionTool(tool);
  if (actionTool === undefined) {
    const choices = DEVICE_ACTION_TOOLS.map(({ name }) => name).join(', ');
    throw createFieldError('skillFieldUnknownValue', [...path, 'action'], {
      choices,
    });
  }
  const sourcePath = tool.arguments
    ? [...path, 'arguments']
    : [...path, 'parameters', 'properties'];
  const source = tool.arguments ?? getToolParameters(tool).properties;
  const missingName = actionTool.parameters.required.find(
    name => !(name in source),
  );
  if (missingName !== undefined) {
    throw createFieldError('skillFieldMissing', [...sourcePath, missingName]);
  }
  if (tool.arguments) {
    validateTemplate(tool.arguments, tool, sourcePath);
    if (
      listPlaceholders(tool.arguments).length === 0 &&
      actionTool.parseArguments(tool.arguments) === null
    ) {
      throw createFieldError('skillFieldInvalid', sourcePath);
    }
  }
}

/** Throws an AppError whose `values.field` is the path of the failing field. */
export function validateManifest(value: unknown): SkillManifest {
  assertNestingDepth(value, []);
  const result = manifestSchema.safeParse(value, { reportInput: true });
  if (!result.success) {
    throw convertZodError(result.error);
  }
  const { tools, instructions } = result.data;
  if (tools.length === 0 && instructions === undefined) {
    throw createFieldError('skillFieldMissing', ['tools', 0]);
  }
  tools.forEach((tool, index) => {
    const path = ['tools', index];
    if (tools.findIndex(({ name }) => name === tool.name) < index) {
      throw createFieldError('skillToolNameRepeated', [...path, 'name'], {
        name: tool.name,
      });
    }
    assertDeclared(tool.parameters.required, tool.parameters, [
      ...path,
      'parameters',
      'required',
    ]);
    if (tool.kind === 'http') {
      validateHttpTool(tool, [...path, 'request']);
    } else if (tool.kind === 'device') {
      validateDeviceTool(tool, path);
    }
  });
  return result.data;
}
