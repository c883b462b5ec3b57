import { format } from 'date-fns/format';
import type { CommandVocabulary } from '../../types/commands';
import type { DeviceAction } from '../../types/deviceAction';
import { DEVICE_ACTION_TOOLS } from './actionTools';

export const ACTION_VOCABULARY: CommandVocabulary<DeviceAction> = {
  tools: DEVICE_ACTION_TOOLS,
  instructions: 'You control a phone.',
  examples: [
    {
      command: 'Light off, and where is the nearest pharmacy?',
      calls: [
        { name: 'turn_off_flashlight', arguments: {} },
        { name: 'show_map', arguments: { query: 'pharmacy' } },
      ],
    },
    { command: 'Play some music', calls: [] },
  ],
  maxCallCount: 4,
  functionGemmaStatePosition: 'beforeTools',
};

/**
 * The local time, in the wording that the FunctionGemma finetune was trained on.
 * The seconds are zero, so that a prefilled prompt stays valid for the whole minute.
 */
export function describeCurrentTime(timeMs: number): string {
  return [
    `Current date and time given in YYYY-MM-DDTHH:MM:SS format: ${format(timeMs, "yyyy-MM-dd'T'HH:mm':00'")}`,
    `Day of week is ${format(timeMs, 'EEEE')}`,
  ].join('\n');
}
