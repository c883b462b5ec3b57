import { z } from 'zod';
import type {
  ArgumentsSchema,
  CommandTool,
  RawCall,
} from '../../types/commands';

interface ToolDefinition<Schema extends z.ZodObject, Call> {
  name: string;
  description: string;
  /** Limited to what ParameterSchema can express. */
  schema: Schema;
  isRepeatable?: boolean;
  toCall(validArguments: z.output<Schema>): Call;
}

/** `maxLength` bounds the grammar, in code points. Validation accepts longer text. */
export function createTextSchema(
  maxLength: number,
  description: string,
): z.ZodString {
  return z.string().meta({ maxLength, description });
}

/** Validation accepts any text, so that the user can correct a date that does not exist. */
export function createDateTimeSchema(description: string): z.ZodString {
  return z.string().meta({ format: 'date-time', description });
}

/** One zod schema yields the declaration in the prompt, the grammar and the validation. */
export function defineCommandTool<Schema extends z.ZodObject, Call>(
  definition: ToolDefinition<Schema, Call>,
): CommandTool<Call> {
  const {
    name,
    description,
    schema,
    isRepeatable = false,
    toCall,
  } = definition;
  const { properties, required = [] } = z.toJSONSchema(schema);
  return {
    name,
    description,
    parameters: { type: 'object', properties, required } as ArgumentsSchema,
    isRepeatable,
    parseArguments(input) {
      const result = schema.safeParse(input);
      return result.success ? toCall(result.data) : null;
    },
  };
}

/** Null for an unknown tool or invalid arguments. */
export function validateCall<Call>(
  tools: CommandTool<Call>[],
  rawCall: RawCall,
): Call | null {
  return (
    tools
      .find(tool => tool.name === rawCall.name)
      ?.parseArguments(rawCall.arguments) ?? null
  );
}
