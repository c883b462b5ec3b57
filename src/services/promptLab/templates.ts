import type { ChatPrompt } from '../../types/engine';
import type {
  PromptDraft,
  PromptInput,
  TemplateOptions,
} from '../../types/promptRun';

export const DEFAULT_DRAFT: PromptDraft = {
  template: 'rewrite',
  options: { rewrite: 'friendly', summarize: 'bulletPoints', code: 'python' },
  input: '',
  params: null,
};

const TONES: Record<TemplateOptions['rewrite'], string> = {
  friendly: 'in a warm, friendly tone',
  formal: 'in a formal, professional tone',
  concise: 'as concisely as possible',
  confident: 'in a confident, direct tone',
  simple: 'in plain words that a child could follow',
};

const SUMMARY_STYLES: Record<TemplateOptions['summarize'], string> = {
  bulletPoints: 'as three to five bullet points',
  paragraph: 'in one short paragraph',
  sentence: 'in a single sentence',
  headline: 'as a headline of at most ten words',
};

const LANGUAGE_NAMES: Record<TemplateOptions['code'], string> = {
  python: 'Python',
  javascript: 'JavaScript',
  typescript: 'TypeScript',
  java: 'Java',
  kotlin: 'Kotlin',
  swift: 'Swift',
  cpp: 'C++',
  go: 'Go',
  rust: 'Rust',
  sql: 'SQL',
  bash: 'Bash',
};

/** The exact text of the user turn. */
export function buildPromptText({
  template,
  options,
  input,
}: PromptInput): string {
  const text = input.trim();
  switch (template) {
    case 'rewrite':
      return `Rewrite the text below ${TONES[options.rewrite]}. Keep its meaning and its language. Reply with the rewritten text only.\n\n${text}`;
    case 'summarize':
      return `Summarize the text below ${SUMMARY_STYLES[options.summarize]}, in the language of the text. Reply with the summary only.\n\n${text}`;
    case 'code':
      return `Write ${LANGUAGE_NAMES[options.code]} code for the task below. Reply with one code block and a short explanation.\n\n${text}`;
    case 'freeForm':
      return text;
  }
}

/** One user turn, without a system prompt or thinking, so that the visible prompt is all that the model reads. */
export function createSingleTurnPrompt(text: string): ChatPrompt {
  return {
    kind: 'chat',
    messages: [{ role: 'user', text }],
    isThinkingEnabled: false,
  };
}
