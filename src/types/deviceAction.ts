import { z } from 'zod';
import { SETTINGS_PAGES } from './deviceControls';

/** Text fields hold what the model or the user wrote, valid or not; see `findFieldErrors`. */
export const deviceActionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('flashlight'), isOn: z.boolean() }),
  z.object({ kind: z.literal('settings'), page: z.enum(SETTINGS_PAGES) }),
  z.object({ kind: z.literal('map'), query: z.string() }),
  z.object({
    kind: z.literal('email'),
    to: z.string(),
    subject: z.string(),
    body: z.string(),
  }),
  z.object({
    kind: z.literal('event'),
    title: z.string(),
    /** Local date and time. */
    start: z.string(),
    /** Empty for an event of the default duration. */
    end: z.string(),
  }),
]);
export type DeviceAction = z.infer<typeof deviceActionSchema>;
export type EventAction = Extract<DeviceAction, { kind: 'event' }>;

/** The state of one confirmation card. Plain JSON, so a tool message can store it. */
export const actionRequestSchema = z.object({
  action: deviceActionSchema,
  status: z.enum([
    'waiting',
    'done',
    'cancelled',
    'unavailable',
    'permissionDenied',
    'offline',
    'failed',
  ]),
});
export type ActionRequest = z.infer<typeof actionRequestSchema>;
export type ActionOutcome = Exclude<ActionRequest['status'], 'waiting'>;
