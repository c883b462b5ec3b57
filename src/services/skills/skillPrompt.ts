import { format } from 'date-fns/format';
import type { ToolDeclaration } from '../../types/engine';
import type { Skill, SkillTool } from '../../types/skill';
import { truncateText } from '../../utils/text';
import { READ_SKILL_TOOL_NAME } from './builtInSkills';
import { getToolParameters } from './deviceTool';

const MAX_LISTED_DESCRIPTION_LENGTH = 300;

export const READ_SKILL_TOOL = {
  name: READ_SKILL_TOOL_NAME,
  description: "Read a skill's instructions.",
  parameters: {
    type: 'object',
    properties: { name: { type: 'string' } },
    required: ['name'],
  },
} satisfies Omit<SkillTool, 'kind'>;

function hasInstructions(skill: Skill): boolean {
  return skill.manifest.instructions !== undefined;
}

export function listDeclarations(skills: Skill[]): ToolDeclaration[] {
  const declarations = skills
    .flatMap(skill => skill.manifest.tools)
    .map(tool => ({
      name: tool.name,
      description: tool.description,
      parameters: getToolParameters(tool),
    }));
  return skills.some(hasInstructions)
    ? [...declarations, READ_SKILL_TOOL]
    : declarations;
}

// The quotes keep a skill's text on its own line of the list.
function describeSkill({ name, description }: Skill): string {
  return `- ${JSON.stringify(name)}: ${JSON.stringify(truncateText(description, MAX_LISTED_DESCRIPTION_LENGTH))}`;
}

/** The system prompt. It changes only with the enabled skills and, for calendar tools, the date, so it stays cached. */
export function createInstructions(skills: Skill[], timeMs: number): string {
  const tools = skills.flatMap(skill => skill.manifest.tools);
  const instructedSkills = skills.filter(hasInstructions);
  const lines: string[] = [];
  if (tools.length > 0) {
    lines.push(
      'Call a tool when it helps, then answer briefly from its result. The user sees each card.',
    );
  }
  if (instructedSkills.length > 0) {
    lines.push(
      `When a request fits one of these skills, call ${READ_SKILL_TOOL_NAME} first and follow its instructions:`,
      ...instructedSkills.map(describeSkill),
    );
  }
  if (
    tools.some(
      tool => tool.kind === 'device' && tool.action === 'create_calendar_event',
    )
  ) {
    lines.push(`Today is ${format(timeMs, 'EEEE, yyyy-MM-dd')}.`);
  }
  return lines.join('\n');
}
