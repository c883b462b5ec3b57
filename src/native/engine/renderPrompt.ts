import {
  type JinjaFormattedChatResult,
  type LlamaContext,
  RNLLAMA_MTMD_DEFAULT_MEDIA_MARKER as MEDIA_MARKER,
} from 'llama.rn';
import type { ChatPrompt, MediaAttachment, Prompt } from '../../types/engine';
import { createChatMessages, createChatTools } from './chatMessages';

/** Has the form of a control token, so neutralized text cannot contain it. */
const PREFIX_END_MARKER = '<|prefix_end|>';

/** What the chat template tells about the model's output. */
export type ChatFormat = Partial<JinjaFormattedChatResult>;

export interface RenderedPrompt {
  text: string;
  /** One for each media marker in `text`. */
  media: MediaAttachment[];
  /** Absent for a text prompt. */
  chatFormat?: ChatFormat;
}

async function renderChat(
  context: LlamaContext,
  prompt: ChatPrompt,
  endMarker?: string,
): Promise<RenderedPrompt> {
  const chatFormat = await context.getFormattedChat(
    createChatMessages(prompt.messages, endMarker),
    null,
    {
      tools: prompt.tools?.length ? createChatTools(prompt.tools) : undefined,
      enable_thinking: prompt.isThinkingEnabled,
      reasoning_format: 'auto',
      add_generation_prompt: true,
    },
  );
  const media = prompt.messages.flatMap(message =>
    message.role === 'user' && message.media ? [message.media] : [],
  );
  return { text: chatFormat.prompt, media, chatFormat };
}

export async function renderPrompt(
  context: LlamaContext,
  prompt: Prompt,
): Promise<RenderedPrompt> {
  return prompt.kind === 'text'
    ? { text: prompt.text, media: [] }
    : renderChat(context, prompt);
}

/** Renders the prompt up to the end of the text of its last, unfinished message. */
export async function renderPromptPrefix(
  context: LlamaContext,
  prompt: Prompt,
): Promise<RenderedPrompt> {
  if (prompt.kind === 'text') {
    return renderPrompt(context, prompt);
  }
  const rendered = await renderChat(context, prompt, PREFIX_END_MARKER);
  const [text = ''] = rendered.text.split(PREFIX_END_MARKER);
  const mediaCount = text.split(MEDIA_MARKER).length - 1;
  return { text, media: rendered.media.slice(0, mediaCount) };
}
