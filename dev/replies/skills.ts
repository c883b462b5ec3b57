import type { ChatPrompt, PromptMessage } from '../../src/types/engine';
import {
  getLastUserText,
  type ReplyScript,
  type ScriptedReply,
} from './replyScript';

type ToolMessage = Extract<PromptMessage, { role: 'tool' }>;

interface ScriptedCall {
  toolName: string;
  /** The model makes the call when the user's message matches. */
  pattern: RegExp;
  getArguments(userText: string): object;
  getAnswer(resultText: string): string;
}

const MOON_SUMMARY = {
  title: 'The Moon',
  subtitle: "Earth's only natural satellite",
  figures: [
    { label: 'Distance', value: '384,400 km' },
    { label: 'Diameter', value: '3,474 km' },
    { label: 'Orbit', value: '27.3 days' },
    { label: 'Gravity', value: '0.17 g' },
  ],
  key_points: [
    'It always shows the same face to Earth.',
    'Its pull is the main cause of the tides.',
    'Twelve people walked on it between 1969 and 1972.',
  ],
};

const PANCAKE_RECIPE = {
  title: 'Pancakes',
  servings: 2,
  minutes: 20,
  ingredients: ['125 g flour', '2 eggs', '250 ml milk'],
  steps: [
    'Whisk everything into a smooth batter.',
    'Fry thin rounds for a minute on each side.',
  ],
};

/** The first run of capitalized words after the first word, or else the whole text. */
function findSubject(userText: string): string {
  return (
    /\s(\p{Lu}[\p{L}/]*(?: \p{Lu}\p{L}*)*)/u.exec(userText)?.[1] ?? userText
  );
}

const SCRIPTED_CALLS: ScriptedCall[] = [
  {
    toolName: 'search_wikipedia',
    pattern: /^(who|what is|when|look up|tell me about)\b/i,
    getArguments: userText => ({ query: findSubject(userText) }),
    getAnswer: resultText =>
      resultText.includes('Koechlin')
        ? "Two engineers at Gustave Eiffel's firm, **Maurice Koechlin** and **Émile Nouguier**, drew the first design."
        : `From Wikipedia: ${resultText}`,
  },
  {
    toolName: 'show_map',
    pattern: /\b(map|where)\b/i,
    getArguments: userText => ({ query: findSubject(userText) }),
    getAnswer: () => 'Tap **Open** to see it in your map app.',
  },
  {
    toolName: 'show_summary',
    pattern: /summar/i,
    getArguments: () => MOON_SUMMARY,
    getAnswer: () => 'Here is the Moon at a glance.',
  },
  {
    toolName: 'show_recipe',
    pattern: /recipe/i,
    getArguments: () => PANCAKE_RECIPE,
    getAnswer: () => 'Enjoy!',
  },
  {
    toolName: 'get_forecast',
    pattern: /weather|forecast/i,
    getArguments: userText => ({ city: findSubject(userText), days: 1 }),
    getAnswer: () => 'Expect **light rain** and 14 °C.',
  },
  {
    toolName: 'light_the_way',
    pattern: /light|dark/i,
    getArguments: () => ({}),
    getAnswer: resultText =>
      resultText.includes('"done"')
        ? 'The flashlight is on.'
        : 'I left the flashlight off.',
  },
  {
    toolName: 'read_skill',
    pattern: /proofread/i,
    getArguments: () => ({ name: 'proofreader' }),
    getAnswer: () =>
      "They're on their way.\n\n- **Their** becomes **They're**.",
  },
];

function listCurrentResults({ messages }: ChatPrompt): ToolMessage[] {
  const lastUserIndex = messages
    .map(message => message.role)
    .lastIndexOf('user');
  return messages
    .slice(lastUserIndex)
    .filter(message => message.role === 'tool');
}

/** Makes each matching call once, then answers from the first result. */
function createSkillReply(prompt: ChatPrompt): ScriptedReply | undefined {
  const userText = getLastUserText(prompt);
  const results = listCurrentResults(prompt);
  const calls = SCRIPTED_CALLS.filter(
    ({ toolName, pattern }) =>
      pattern.test(userText) &&
      prompt.tools?.some(tool => tool.name === toolName),
  );
  const nextCall = calls[results.length];
  if (nextCall !== undefined) {
    return {
      toolCall: {
        name: nextCall.toolName,
        argumentsJson: JSON.stringify(nextCall.getArguments(userText)),
      },
    };
  }
  const [firstResult] = results;
  if (firstResult === undefined) {
    return undefined;
  }
  if (/^(Error|No article)/.test(firstResult.text)) {
    return {
      text: "I couldn't check that just now, so I can only answer from memory.",
    };
  }
  return calls[0] && { text: calls[0].getAnswer(firstResult.text) };
}

export const SKILL_REPLIES: ReplyScript[] = [
  ({ prompt }) =>
    prompt.kind === 'chat' ? createSkillReply(prompt) : undefined,
];
