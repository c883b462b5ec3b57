import { z } from 'zod';
import { storedErrorSchema } from './storedError';

export const conversationSchema = z.object({
  id: z.string(),
  task: z.enum(['chat', 'image', 'skills']),
  modelId: z.string(),
  /** Keeps the conversation readable after its model is deleted. */
  modelName: z.string(),
  title: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** The photo of an Ask Image conversation, relative to the app's directory. */
  imageUri: z.string().optional(),
  /** Set when older turns were dropped: the first message that the model still sees. */
  firstContextMessageId: z.string().optional(),
  /** Tokens that the last prompt and its reply occupied. */
  contextTokenCount: z.int().nonnegative(),
});
export type Conversation = z.infer<typeof conversationSchema>;
export type ConversationTask = Conversation['task'];

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  role: z.enum(['user', 'assistant', 'tool']),
  /** For the role `tool`, the result that the model reads. */
  text: z.string(),
  reasoning: z.string().optional(),
  imageUri: z.string().optional(),
  toolName: z.string().optional(),
  /** The call's arguments as JSON text, exactly as the model produced them. */
  toolArguments: z.string().optional(),
  /** What the tool's card shows. */
  toolPayload: z.json().optional(),
  status: z.enum(['streaming', 'done', 'stopped', 'error']),
  createdAt: z.iso.datetime(),
  reasoningMs: z.number().optional(),
  tokensPerSec: z.number().optional(),
  ttftMs: z.number().optional(),
  /** True when the reply ended at the output or context limit. */
  isTruncated: z.boolean().optional(),
  error: storedErrorSchema.optional(),
});
export type Message = z.infer<typeof messageSchema>;
