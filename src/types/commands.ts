/** The subset of JSON Schema that the command grammar can express. */
export type ParameterSchema = { description?: string } & (
  | { type: 'string'; enum: string[] }
  | { type: 'string'; format: 'date-time' }
  | { type: 'string'; maxLength: number }
  | {
      type: 'array';
      items: { minimum: number; maximum: number };
      maxItems: number;
    }
);

export type ArgumentsSchema = {
  type: 'object';
  properties: Record<string, ParameterSchema>;
  required: string[];
};

/** A ToolDeclaration that also validates its arguments. */
export interface CommandTool<Call> {
  name: string;
  description: string;
  parameters: ArgumentsSchema;
  /** False collapses consecutive identical calls into one. */
  isRepeatable: boolean;
  /** Null when `input` does not satisfy the tool's schema. */
  parseArguments(input: unknown): Call | null;
}

/** What the interpreter needs to know about one task. */
export interface CommandVocabulary<Call> {
  tools: CommandTool<Call>[];
  /** Never changes, so it stays in the KV cache. */
  instructions: string;
  /** Shown to models that were not trained on these tools. */
  examples: { command: string; calls: RawCall[] }[];
  maxCallCount: number;
  /** Where the FunctionGemma finetune of this task expects the state, relative to the tool declarations. */
  functionGemmaStatePosition: 'beforeTools' | 'afterTools';
}

/** A call as the model wrote it, before validation. */
export interface RawCall {
  name: string;
  arguments: unknown;
}

export interface CommandInput {
  /** What changes between commands: the time, or the board. */
  stateText: string;
  /** The user's words. */
  command: string;
}

export type Interpretation<Call> =
  | { status: 'understood'; calls: Call[] }
  | { status: 'noAction' | 'invalidOutput' | 'stopped' };
