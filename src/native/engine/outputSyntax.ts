import { neutralizeControlTokens } from '../../utils/controlTokens';
import type { OutputSyntax } from './outputParser';
import type { ChatFormat } from './renderPrompt';

/** Gemma 4, Qwen, FunctionGemma, Llama 3 and Mistral. */
const TOOL_CALL_MARKERS = [
  '<|tool_call>',
  '<tool_call>',
  '<start_function_call>',
  '<|python_tag|>',
  '[TOOL_CALLS]',
];

/** Only the model's own markers count: another model's are ordinary text in an answer. */
export function getOutputSyntax(format: ChatFormat): OutputSyntax {
  const markers: OutputSyntax['markers'] = new Map();
  for (const token of format.preserved_tokens ?? []) {
    if (TOOL_CALL_MARKERS.includes(token)) {
      markers.set(token, 'toolCall');
    } else if (neutralizeControlTokens(token) !== token) {
      markers.set(token, null);
    }
  }

  const startTag = format.thinking_start_tag?.trim();
  const endTag = format.thinking_end_tag?.trim();
  if (!startTag || !endTag) {
    return { markers, initialSection: 'text' };
  }
  markers.set(startTag, 'reasoning').set(endTag, 'text');
  const isReasoningOpen = format.prompt?.trimEnd().endsWith(startTag);
  return { markers, initialSection: isReasoningOpen ? 'reasoning' : 'text' };
}
