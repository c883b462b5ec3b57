import { z } from 'zod';
import { actionRequestSchema, type ActionRequest } from './deviceAction';
import { storedErrorSchema } from './storedError';

const summarySchema = z.object({
  title: z.string(),
  subtitle: z.string(),
  figures: z.array(z.object({ label: z.string(), value: z.string() })),
  sections: z.array(
    z.object({ heading: z.string(), items: z.array(z.string()) }),
  ),
});
export type Summary = z.infer<typeof summarySchema>;

/** Everything that the card of a stored tool message shows, even after its skill is removed. */
export const toolPayloadSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('article'),
    title: z.string(),
    extract: z.string(),
    url: z.string(),
  }),
  z.object({ kind: z.literal('noArticle'), query: z.string() }),
  z.object({ kind: z.literal('map'), query: z.string() }),
  z.object({
    kind: z.literal('summary'),
    skillName: z.string(),
    summary: summarySchema,
  }),
  z.object({
    kind: z.literal('response'),
    skillName: z.string(),
    host: z.string(),
  }),
  z.object({
    kind: z.literal('action'),
    skillName: z.string(),
    request: actionRequestSchema,
  }),
  z.object({ kind: z.literal('instructions'), skillName: z.string() }),
  z.object({
    kind: z.literal('failure'),
    /** Empty when the call names no known tool. */
    skillName: z.string(),
    error: storedErrorSchema,
    /** Shown on a second line. */
    cause: storedErrorSchema.optional(),
  }),
]);
export type ToolPayload = z.infer<typeof toolPayloadSchema>;
export type PayloadOfKind<Kind extends ToolPayload['kind']> = Extract<
  ToolPayload,
  { kind: Kind }
>;

export interface ConsentRequest {
  skillName: string;
  host: string;
  status: 'waiting' | 'allowed' | 'denied';
}

/** A question that a running tool call has put to the user. */
export type ToolApproval =
  | { kind: 'consent'; request: ConsentRequest }
  | { kind: 'action'; request: ActionRequest };
