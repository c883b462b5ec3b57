import { sendToolRequest } from '../../api/skillTool';
import type { ActionRequest, DeviceAction } from '../../types/deviceAction';
import type { ToolCall } from '../../types/engine';
import type { NetworkClient } from '../../types/network';
import type {
  DeviceTool,
  HttpTool,
  Skill,
  SkillTool,
  ToolArguments,
} from '../../types/skill';
import type {
  ToolCallContext,
  ToolProvider,
  ToolResult,
} from '../../types/tools';
import { AppError, toAppError } from '../../utils/appError';
import { BUILT_IN_TOOLS } from './builtInSkills';
import { createDeviceAction, getToolParameters } from './deviceTool';
import { buildToolRequest } from './requestTemplate';
import { hasSkillName } from './skillPreview';
import {
  createInstructions,
  listDeclarations,
  READ_SKILL_TOOL,
} from './skillPrompt';
import { createSummary } from './summaryCard';
import { parseToolArguments } from './toolArguments';
import { createFailureResult, createSuccessResult } from './toolResult';
import { runWikipediaTool, type WikipediaEnvironment } from './wikipediaTool';

export interface ToolEnvironment extends WikipediaEnvironment {
  networkClient: NetworkClient;
  /** Read at every call, so that a skill that is turned off during a reply no longer runs. */
  getEnabledSkills(): Skill[];
  /** Asks the user unless the skill may already contact `host`. Rejects when they refuse. */
  authorizeHost(
    skill: Skill,
    host: string,
    context: ToolCallContext,
  ): Promise<void>;
  /** Resolves when the user has run or cancelled `action`. */
  confirmAction(
    action: DeviceAction,
    context: ToolCallContext,
  ): Promise<ActionRequest>;
}

interface ValidCall<Tool extends SkillTool = SkillTool> {
  skill: Skill;
  tool: Tool;
  toolArguments: ToolArguments;
  context: ToolCallContext;
}

const CARD_SHOWN_TEXT = 'The card is shown to the user.';

function getQuery({ query }: ToolArguments): string {
  const text = String(query).trim();
  if (text === '') {
    throw new AppError('toolArgumentsInvalid', 'query: must not be empty');
  }
  return text;
}

async function runHttpTool(
  { skill, tool, toolArguments, context }: ValidCall<HttpTool>,
  environment: ToolEnvironment,
): Promise<ToolResult> {
  const { host, text } = await sendToolRequest(
    environment.networkClient,
    buildToolRequest(tool.request, toolArguments),
    requestHost => environment.authorizeHost(skill, requestHost, context),
    context.signal,
  );
  return createSuccessResult(text || 'The response is empty.', {
    kind: 'response',
    skillName: skill.name,
    host,
  });
}

async function runDeviceTool(
  { skill, tool, toolArguments, context }: ValidCall<DeviceTool>,
  environment: ToolEnvironment,
): Promise<ToolResult> {
  const request = await environment.confirmAction(
    createDeviceAction(tool, toolArguments),
    context,
  );
  // The user may have corrected the action, so the model is told what really ran.
  return createSuccessResult(JSON.stringify(request), {
    kind: 'action',
    skillName: skill.name,
    request,
  });
}

async function runTool(
  call: ValidCall,
  environment: ToolEnvironment,
): Promise<ToolResult> {
  const { skill, tool, toolArguments, context } = call;
  if (tool === BUILT_IN_TOOLS.wikipedia) {
    return runWikipediaTool(
      skill.name,
      getQuery(toolArguments),
      environment,
      context,
    );
  }
  if (tool === BUILT_IN_TOOLS.map) {
    return createSuccessResult(CARD_SHOWN_TEXT, {
      kind: 'map',
      query: getQuery(toolArguments),
    });
  }
  switch (tool.kind) {
    case 'http':
      return runHttpTool({ ...call, tool }, environment);
    case 'device':
      return runDeviceTool({ ...call, tool }, environment);
    case 'card': {
      const summary = createSummary(toolArguments, skill.name);
      return createSuccessResult(CARD_SHOWN_TEXT, {
        kind: 'summary',
        skillName: skill.name,
        summary,
      });
    }
  }
}

/** Serves `read_skill`, and a call that uses a skill's name as the tool name, as small models do. */
function readInstructions(
  { name, argumentsJson }: ToolCall,
  skills: Skill[],
): ToolResult {
  const isReadSkillCall = name === READ_SKILL_TOOL.name;
  const skillName = isReadSkillCall
    ? String(parseToolArguments(argumentsJson, READ_SKILL_TOOL.parameters).name)
    : name;
  const skill = skills.find(candidate => hasSkillName(candidate, skillName));
  if (skill?.manifest.instructions !== undefined) {
    return createSuccessResult(skill.manifest.instructions, {
      kind: 'instructions',
      skillName: skill.name,
    });
  }
  throw new AppError(
    'toolUnknown',
    `Unknown ${isReadSkillCall ? 'skill' : 'tool'}=${JSON.stringify(skillName)}`,
  );
}

async function runCall(
  call: ToolCall,
  environment: ToolEnvironment,
  context: ToolCallContext,
): Promise<ToolResult> {
  const skills = environment.getEnabledSkills();
  const match = skills
    .flatMap(skill => skill.manifest.tools.map(tool => ({ skill, tool })))
    .find(({ tool }) => tool.name === call.name);
  try {
    if (match === undefined) {
      return readInstructions(call, skills);
    }
    const toolArguments = parseToolArguments(
      call.argumentsJson,
      getToolParameters(match.tool),
    );
    return await runTool({ ...match, toolArguments, context }, environment);
  } catch (error) {
    return createFailureResult(match?.skill.name ?? '', toAppError(error));
  }
}

export function createToolProvider(
  environment: ToolEnvironment,
  timeMs: number,
): ToolProvider {
  const skills = environment.getEnabledSkills();
  return {
    instructions: createInstructions(skills, timeMs),
    declarations: listDeclarations(skills),
    runCall: (call, context) => runCall(call, environment, context),
  };
}
