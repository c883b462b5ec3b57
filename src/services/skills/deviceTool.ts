import type { DeviceAction } from '../../types/deviceAction';
import type { DeviceTool, SkillTool, ToolArguments } from '../../types/skill';
import { AppError } from '../../utils/appError';
import { DEVICE_ACTION_TOOLS } from '../actions/actionTools';
import { fillJsonTemplate } from './template';

export function findActionTool(
  tool: DeviceTool,
): (typeof DEVICE_ACTION_TOOLS)[number] | undefined {
  return DEVICE_ACTION_TOOLS.find(({ name }) => name === tool.action);
}

/** A device tool with neither parameters nor an argument template takes the parameters of its action. */
export function getToolParameters(tool: SkillTool): SkillTool['parameters'] {
  const isInherited =
    tool.kind === 'device' &&
    !tool.arguments &&
    Object.keys(tool.parameters.properties).length === 0;
  return (
    (isInherited &&
      (findActionTool(tool)?.parameters as SkillTool['parameters'])) ||
    tool.parameters
  );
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
