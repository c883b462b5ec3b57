import { getLastUserText, type ReplyScript } from './replyScript';

/** The first of each pair answers at temperature 0, so that a comparison has something to mark. */
export const REWRITTEN_TEXTS = [
  'Could you send the report by Friday? That keeps us on track for the launch.',
  'Hi there! Could you send the report by Friday? We would love to stay on track for the launch.',
] as const;

export const SUMMARY_TEXTS = [
  '- A cloche shields young plants from frost and wind.\n- Gardeners around Paris used them to sell lettuce early.\n- They must be opened on sunny days.',
  '- A cloche is a glass cover against frost and wind.\n- Paris gardeners used thousands to sell lettuce early.\n- Left shut on sunny days, they scorch the plants.',
] as const;

/** The Code and Free form templates get the chat's replies. */
export const PROMPT_LAB_REPLIES: ReplyScript[] = [
  ({ prompt, params }) => {
    const text = getLastUserText(prompt);
    const index = params.temperature === 0 ? 0 : 1;
    if (text.startsWith('Rewrite the text below')) {
      return { text: REWRITTEN_TEXTS[index] };
    }
    return text.startsWith('Summarize the text below')
      ? { text: SUMMARY_TEXTS[index] }
      : undefined;
  },
];
