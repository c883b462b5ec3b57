import type { i18n } from 'i18next';
import type { Conversation, Message } from '../../types/conversation';
import type { AppServices } from '../../types/services';
import { shareTextFile } from '../device/shareTextFile';

/** In code points; at four bytes each, the name stays below the 255-byte limit of both platforms. */
const MAX_FILE_NAME_LENGTH = 50;

function quoteText(text: string): string {
  return text.replace(/^/gm, '> ').replace(/ +$/gm, '');
}

/** An interrupted reply may end inside a code block, which would swallow the rest of the file. */
function closeCodeFence(text: string): string {
  let openFence: string | undefined;
  for (const [, fence = '', info = ''] of text.matchAll(
    /^ {0,3}(`{3,}|~{3,})(.*)$/gm,
  )) {
    if (openFence === undefined) {
      openFence = info.includes('`') ? undefined : fence;
    } else if (fence.startsWith(openFence) && info.trim() === '') {
      openFence = undefined;
    }
  }
  return openFence === undefined ? text : `${text}\n${openFence}`;
}

function formatMessage(
  translator: i18n,
  { role, text, reasoning, toolName }: Message,
): string[] {
  if (role === 'tool') {
    return [
      `## ${translator.t('chat:export.tool', { toolName })}`,
      quoteText(text),
    ];
  }
  return [
    `## ${translator.t(`chat:export.${role}`)}`,
    reasoning
      ? quoteText(
          `**${translator.t('chat:reasoning')}**\n\n${reasoning.trim()}`,
        )
      : '',
    closeCodeFence(text.trimEnd()),
  ];
}

export function formatConversation(
  translator: i18n,
  conversation: Conversation,
  messages: Message[],
): string {
  const blocks = [
    `# ${conversation.title}`,
    translator.t('chat:export.byline', { modelName: conversation.modelName }),
    ...messages.flatMap(message => formatMessage(translator, message)),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

/** A name that is safe in a path and in a file URI. */
export function createExportFileName(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['conversation'];
  return `${Array.from(words.join('-')).slice(0, MAX_FILE_NAME_LENGTH).join('')}.md`;
}

/** Opens the share sheet with the conversation as a Markdown file. */
export async function exportConversation(
  services: AppServices,
  translator: i18n,
  conversation: Conversation,
  messages: Message[],
): Promise<void> {
  await shareTextFile(services, {
    name: createExportFileName(conversation.title),
    mimeType: 'text/markdown',
    text: formatConversation(translator, conversation, messages),
  });
}
