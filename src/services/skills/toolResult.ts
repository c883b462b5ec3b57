import type { ToolPayload } from '../../types/toolPayload';
import type { ToolResult } from '../../types/tools';
import { toStoredError, type AppError } from '../../utils/appError';

export function createSuccessResult(
  text: string,
  payload: ToolPayload,
): ToolResult {
  return { text, payload, isError: false };
}

/** The model reads the technical message; the card shows the user's text for `error` and `cause`. */
export function createFailureResult(
  skillName: string,
  error: AppError,
  cause?: AppError,
): ToolResult {
  const isCorrectable =
    error.code === 'toolArgumentsInvalid' || error.code === 'toolUnknown';
  const nextStep = isCorrectable
    ? 'Correct the call, or answer without it.'
    : 'Answer without this tool, and say so.';
  const payload: ToolPayload = {
    kind: 'failure',
    skillName,
    error: toStoredError(error),
    ...(cause && { cause: toStoredError(cause) }),
  };
  return {
    text: `Error: ${(cause ?? error).message}. ${nextStep}`,
    payload,
    isError: true,
  };
}
