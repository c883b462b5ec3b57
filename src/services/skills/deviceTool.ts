import type { DeviceAction } from '../../types/deviceAction';
import type {
  DeviceTool,
  SkillTool,
  ToolArguments,
  ToolParameter,
} from '../../types/skill';
import { AppError } from '../../utils/appError';
import { DEVICE_ACTION_TOOLS } from '../actions/actionTools';
import { fillJsonTemplate } from './template';

type ActionTool = (typeof DEVICE_ACTION_TOOLS)[number];

export function findActionTool(tool: DeviceTool): ActionTool | undefined {
  return DEVICE_ACTION_TOOLS.find(({ name }) => name === tool.action);
}

/** Leaves out the length and format hints of Mobile Actions' grammar, so that the user can correct any value. */
function getActionParameters({
  parameters,
}: ActionTool): SkillTool['parameters'] {
  const properties = Object.entries(
    parameters.properties as Record<string, ToolParameter>,
  ).map(([name, { type, description, enum: choices }]) => [
    name,
    { type, description, ...(choices && { enum: choices }) },
  ]);
  return {
    type: 'object',
    properties: Object.fromEntries(properties),
    required: [...parameters.required],
  };
}

/** A device tool with neither parameters nor an argument template takes the parameters of its action. */
export function getToolParameters(tool: SkillTool): SkillTool['parameters'] {
  const hasParameters = Object.keys(tool.parameters.properties).length > 0;
  const actionTool =
    tool.kind === 'device' && !tool.arguments && !hasParameters
      ? findActionTool(tool)
      : undefined;
  return actionTool ? getActionParameters(actionTool) : tool.parameters;
}

export function createDeviceAction(
  tool: DeviceTool,
  toolArguments: ToolArguments,
): DeviceAction {
  const actionArguments = tool.arguments
    ? fillJsonTemplate(tool.arguments, toolArguments)
    : toolArguments;
  const action = findActionTool(tool)?.parseArguments(actionArguments);
  if (!action) {
    throw new AppError(
      'toolArgumentsInvalid',
      `The arguments are not valid for action=${tool.action}`,
    );
  }
  return action;
}
