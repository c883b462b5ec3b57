import { z } from 'zod';
import type { CommandTool } from '../../types/commands';
import type { DeviceAction } from '../../types/deviceAction';
import { SETTINGS_PAGES } from '../../types/deviceControls';
import {
  createDateTimeSchema,
  createTextSchema,
  defineCommandTool,
} from '../commands/commandTool';
import { normalizeEventTime } from './eventTime';

/** The names are the ones that the FunctionGemma finetune was trained on, plus `open_settings`. */
export const DEVICE_ACTION_TOOLS: CommandTool<DeviceAction>[] = [
  defineCommandTool({
    name: 'turn_on_flashlight',
    description: 'Turns the flashlight on.',
    schema: z.object({}),
    toCall: (): DeviceAction => ({ kind: 'flashlight', isOn: true }),
  }),
  defineCommandTool({
    name: 'turn_off_flashlight',
    description: 'Turns the flashlight off.',
    schema: z.object({}),
    toCall: (): DeviceAction => ({ kind: 'flashlight', isOn: false }),
  }),
  defineCommandTool({
    name: 'open_wifi_settings',
    description: 'Opens the Wi-Fi settings.',
    schema: z.object({}),
    toCall: (): DeviceAction => ({ kind: 'settings', page: 'wifi' }),
  }),
  defineCommandTool({
    name: 'open_settings',
    description: 'Opens another settings page.',
    schema: z.object({ page: z.enum(SETTINGS_PAGES).describe('The page') }),
    toCall: ({ page }): DeviceAction => ({ kind: 'settings', page }),
  }),
  defineCommandTool({
    name: 'show_map',
    description: 'Shows a location on the map.',
    schema: z.object({
      query: createTextSchema(100, 'Place, business or address'),
    }),
    toCall: ({ query }): DeviceAction => ({ kind: 'map', query }),
  }),
  defineCommandTool({
    name: 'send_email',
    description: 'Drafts an email.',
    schema: z.object({
      to: createTextSchema(80, 'Recipient'),
      subject: createTextSchema(100, 'Subject line'),
      body: createTextSchema(500, 'Message').optional(),
    }),
    toCall: ({ to, subject, body = '' }): DeviceAction => ({
      kind: 'email',
      to,
      subject,
      body,
    }),
  }),
  defineCommandTool({
    name: 'create_calendar_event',
    description: 'Creates a calendar event.',
    schema: z.object({
      title: createTextSchema(100, 'Event title'),
      datetime: createDateTimeSchema(
        'Start as YYYY-MM-DDTHH:MM:SS, empty if not stated',
      ),
      end_datetime: createDateTimeSchema('End, only if stated').optional(),
    }),
    toCall: ({ title, datetime, end_datetime = '' }): DeviceAction => ({
      kind: 'event',
      title,
      start: normalizeEventTime(datetime),
      end: normalizeEventTime(end_datetime),
    }),
  }),
];
