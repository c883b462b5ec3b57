import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { findSpecies } from '../../src/services/garden/plantNames';
import { GARDEN_ROWS } from '../../src/services/garden/suggestMoves';
import type { RawCall } from '../../src/types/commands';
import { SETTINGS_PAGES } from '../../src/types/deviceControls';
import { getLastUserText, type ReplyScript } from './replyScript';

// Keywords stand in for the model here, and only for prompts in the chat template format.

const NAMED_PLOTS: [RegExp, number[]][] = [
  [/top/, GARDEN_ROWS.top],
  [/middle row/, GARDEN_ROWS.middle],
  [/bottom/, GARDEN_ROWS.bottom],
  [/left/, [1, 4, 7]],
  [/middle column/, [2, 5, 8]],
  [/right/, [3, 6, 9]],
  [/middle|cent(er|re)/, [5]],
  [/corners/, [1, 3, 7, 9]],
  [/every|\ball\b/, [1, 2, 3, 4, 5, 6, 7, 8, 9]],
];
const REPETITION_PATTERN = /twice|(\d|two|three) times/;

function extractDigits(text = ''): number[] {
  return (text.match(/[1-9]/g) ?? []).map(Number);
}

/** The plots that `clause` names, or else the group of the state text that it refers to. */
function findPlots(
  clause: string,
  stateText: string,
  defaultGroup: string,
): number[] {
  const numbers = extractDigits(clause.replace(REPETITION_PATTERN, ''));
  const namedPlots = NAMED_PLOTS.find(([pattern]) => pattern.test(clause))?.[1];
  const species = clause.startsWith('plant')
    ? undefined
    : clause.split(' ').map(findSpecies).find(Boolean);
  const group = species ? `Plots with ${species}` : defaultGroup;
  const groupLine = stateText.split('\n').find(line => line.startsWith(group));
  return numbers.length > 0
    ? numbers
    : (namedPlots ?? extractDigits(groupLine));
}

function createGardenCalls(command: string, stateText: string): RawCall[] {
  const clauses =
    command
      .toLowerCase()
      .match(/(plant|water|harvest)\b.*?(?=\b(plant|water|harvest)\b|$)/g) ??
    [];
  let lastPlots = findPlots('', stateText, 'Last plots');
  return clauses.flatMap((clause): RawCall[] => {
    const [verb] = clause.split(/\W/);
    const defaultGroup =
      { plant: 'Empty', water: 'Growing' }[verb ?? ''] ?? 'Ripe';
    const foundPlots = /\b(it|them)\b/.test(clause)
      ? []
      : findPlots(clause, stateText, defaultGroup);
    const plots = foundPlots.length > 0 ? foundPlots : lastPlots;
    lastPlots = plots;
    if (verb === 'plant') {
      const seed =
        /^plant (?:an? |some )?(?!the |in |plots? )([a-z]+)/.exec(
          clause,
        )?.[1] ?? 'sunflower';
      return [{ name: 'plant_seed', arguments: { seed, plots } }];
    }
    const repetition = REPETITION_PATTERN.exec(clause)?.[0] ?? '';
    const count = /3|three/.test(repetition) ? 3 : repetition ? 2 : 1;
    return Array.from({ length: count }, () => ({
      name: `${verb}_plots`,
      arguments: { plots },
    }));
  });
}

function createEventCall(command: string, stateText: string): RawCall {
  const now = new Date(/\d{4}-\S+/.exec(stateText)?.[0] ?? '');
  const [, hour, minute = '00', meridiem] =
    /\bat (\d\d?)(?::(\d\d))? ?(pm)?/i.exec(command) ?? [];
  const day = format(
    addDays(now, /tomorrow/i.test(command) ? 1 : 0),
    'yyyy-MM-dd',
  );
  const datetime = hour
    ? `${day}T${String(Number(hour) + (meridiem ? 12 : 0)).padStart(2, '0')}:${minute}:00`
    : '';
  return {
    name: 'create_calendar_event',
    arguments: {
      title: command.replace(/ (tomorrow|today|at \d).*/i, ''),
      datetime,
    },
  };
}

function createActionCalls(command: string, stateText: string): RawCall[] {
  const text = command.toLowerCase();
  const email = /^e-?mail (\S+)(?: that)? (.+)/i.exec(command);
  if (email) {
    return [
      {
        name: 'send_email',
        arguments: {
          to: email[1],
          subject: 'Quick update',
          body: `Hi, ${email[2]}.`,
        },
      },
    ];
  }
  if (/flashlight|torch/.test(text)) {
    return [
      {
        name: /\boff\b/.test(text)
          ? 'turn_off_flashlight'
          : 'turn_on_flashlight',
        arguments: {},
      },
    ];
  }
  if (/settings/.test(text)) {
    const page =
      SETTINGS_PAGES.find(name =>
        text.replace(/[- ]/g, '').includes(name.toLowerCase()),
      ) ?? 'general';
    return [{ name: 'open_settings', arguments: { page } }];
  }
  if (/\b(map|find|where)\b/.test(text)) {
    return [
      {
        name: 'show_map',
        arguments: {
          query: command.replace(/^(show|find|where is) | on the map/gi, ''),
        },
      },
    ];
  }
  return /lunch|dinner|meeting|dentist|event|calendar|tomorrow/.test(text)
    ? [createEventCall(command, stateText)]
    : [];
}

export const COMMAND_REPLIES: ReplyScript[] = [
  ({ prompt, grammar }) => {
    const [stateText = '', command] =
      getLastUserText(prompt).split('\nCommand: ');
    if (grammar === undefined || command === undefined) {
      return undefined;
    }
    const createCalls = grammar.includes('plant_seed')
      ? createGardenCalls
      : createActionCalls;
    return { text: JSON.stringify(createCalls(command, stateText)) };
  },
];
