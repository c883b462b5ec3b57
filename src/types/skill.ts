import { z } from 'zod';
import type { JsonValue } from './json';

export const MAX_SKILL_BYTES = 64 * 1024;
export const MAX_PARAMETER_DEPTH = 4;
const MAX_TOOL_COUNT = 16;

const PARAMETER_TYPES = [
  'string',
  'number',
  'integer',
  'boolean',
  'array',
  'object',
] as const;

/** The subset of JSON Schema that a tool may declare. Other keywords are dropped. */
export type ToolParameter = {
  type: (typeof PARAMETER_TYPES)[number];
  description?: string;
  enum?: (string | number)[];
  default?: JsonValue;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  items?: ToolParameter;
  properties?: Record<string, ToolParameter>;
  required?: string[];
};

export type ToolArguments = Record<string, JsonValue>;

// Chat templates write tool and parameter names without quotes or escapes.
const identifierSchema = z
  .string()
  .trim()
  .min(1)
  .max(64)
  .regex(/^[A-Za-z][\w-]*$/);
const descriptionSchema = z.string().trim().min(1).max(1024);

function createParameterSchema(depth: number): z.ZodType<ToolParameter> {
  const childSchema =
    depth < MAX_PARAMETER_DEPTH ? createParameterSchema(depth + 1) : z.never();
  return z.object({
    type: z.enum(PARAMETER_TYPES),
    description: z.string().trim().max(1024).optional(),
    enum: z
      .array(z.union([z.string(), z.number()]))
      .min(1)
      .optional(),
    default: z.json().optional(),
    minimum: z.number().optional(),
    maximum: z.number().optional(),
    maxLength: z.int().nonnegative().optional(),
    maxItems: z.int().nonnegative().optional(),
    items: childSchema.optional(),
    properties: z.record(identifierSchema, childSchema).optional(),
    required: z.array(z.string()).optional(),
  });
}

const commonToolFields = {
  name: identifierSchema,
  description: descriptionSchema,
  parameters: z
    .object({
      type: z.literal('object').default('object'),
      properties: z
        .record(identifierSchema, createParameterSchema(1))
        .default({}),
      required: z.array(z.string()).default([]),
    })
    .prefault({}),
};

const requestTemplateSchema = z.object({
  method: z
    .string()
    .toUpperCase()
    .pipe(z.enum(['GET', 'POST']))
    .default('GET'),
  url: z.string().trim().min(1),
  headers: z.record(z.string(), z.string()).default({}),
  body: z.json().optional(),
});
export type RequestTemplate = z.infer<typeof requestTemplateSchema>;

// The first stage reports a missing name even when `kind` is missing too.
const toolSchema = z
  .looseObject({
    name: identifierSchema,
    kind: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.enum(['http', 'card', 'device'])),
  })
  .transform((tool): unknown => tool)
  .pipe(
    z.discriminatedUnion('kind', [
      z.object({ ...commonToolFields, kind: z.literal('card') }),
      z.object({
        ...commonToolFields,
        kind: z.literal('http'),
        request: requestTemplateSchema,
      }),
      z.object({
        ...commonToolFields,
        kind: z.literal('device'),
        action: z.string(),
        /** Template of the action's arguments. Without it, the tool's arguments are the action's. */
        arguments: z.record(z.string(), z.json()).optional(),
      }),
    ]),
  );
export type SkillTool = z.infer<typeof toolSchema>;
export type HttpTool = Extract<SkillTool, { kind: 'http' }>;
export type DeviceTool = Extract<SkillTool, { kind: 'device' }>;

export const manifestSchema = z.object({
  name: z.string().trim().min(1).max(64),
  description: descriptionSchema,
  /** Empty when the file states none. */
  version: z
    .union([z.string().trim().max(32), z.number().transform(String)])
    .default(''),
  /** Text that the model reads on demand. */
  instructions: z.string().trim().min(1).optional(),
  tools: z.array(toolSchema).max(MAX_TOOL_COUNT),
});
export type SkillManifest = z.infer<typeof manifestSchema>;

export const skillSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  source: z.enum(['builtin', 'url']),
  /** The URL of the skill's file. */
  url: z.string().optional(),
  version: z.string(),
  enabled: z.boolean(),
  manifest: manifestSchema,
  /** Hosts that the user has allowed this skill's http tools to contact. */
  allowedDomains: z.array(z.string()),
});
export type Skill = z.infer<typeof skillSchema>;

/** A validated skill that is not stored yet. */
export interface SkillPreview {
  skill: Skill;
  /** The stored skill that it would replace. */
  previousSkill?: Skill;
}
