import type { i18n } from 'i18next';
import { WIKIPEDIA_HOST, WIKIPEDIA_SEARCH_URL } from '../../api/wikipedia';
import type { Skill, SkillTool, ToolParameter } from '../../types/skill';

/** Declared only while an enabled skill has instructions. */
export const READ_SKILL_TOOL_NAME = 'read_skill';

const TEXT: ToolParameter = { type: 'string' };

// Every word here is evaluated before each conversation's first reply.
export const BUILT_IN_TOOLS = {
  wikipedia: {
    name: 'search_wikipedia',
    description: 'Look up facts about a topic.',
    kind: 'http',
    parameters: {
      type: 'object',
      properties: {
        query: { type: 'string', description: 'The topic, not a question' },
      },
      required: ['query'],
    },
    request: {
      method: 'GET',
      url: `${WIKIPEDIA_SEARCH_URL}{query}`,
      headers: {},
    },
  },
  map: {
    name: 'show_map',
    description: 'Show a place on a map.',
    kind: 'card',
    parameters: {
      type: 'object',
      properties: { query: TEXT },
      required: ['query'],
    },
  },
  summary: {
    name: 'show_summary',
    description: 'Show a summary card.',
    kind: 'card',
    parameters: {
      type: 'object',
      properties: {
        title: TEXT,
        subtitle: TEXT,
        figures: {
          type: 'array',
          items: {
            type: 'object',
            properties: { label: TEXT, value: TEXT },
            required: ['label', 'value'],
          },
        },
        key_points: { type: 'array', items: TEXT },
      },
      required: ['title', 'key_points'],
    },
  },
} satisfies Record<string, SkillTool>;

export type BuiltInSkillId = keyof typeof BUILT_IN_TOOLS;

export function createBuiltInSkills(
  translator: i18n,
  disabledIds: string[],
): Skill[] {
  return (Object.keys(BUILT_IN_TOOLS) as BuiltInSkillId[]).map(id => {
    const identity = {
      name: translator.t(`skills:builtIn.${id}.name`),
      description: translator.t(`skills:builtIn.${id}.description`),
      version: '1.0.0',
    };
    return {
      ...identity,
      id,
      source: 'builtin',
      enabled: !disabledIds.includes(id),
      manifest: { ...identity, tools: [BUILT_IN_TOOLS[id]] },
      allowedDomains: id === 'wikipedia' ? [WIKIPEDIA_HOST] : [],
    };
  });
}
