import type { MediaAttachment, Prompt } from '../../src/types/engine';
import { getLastUserText, type ReplyScript } from './replyScript';

const PHOTO_DESCRIPTION = `A **sunflower** in a terracotta pot, standing on a wooden windowsill.

- It has one open flower and two green leaves.
- A blue watering can stands to its right.
- Behind the window are green hills and a clear sky with one cloud.`;

const PHOTO_ANSWERS: [RegExp, string][] = [
  [
    /\b(text|read|written)\b/i,
    'I see no writing in this picture, only a plant and a watering can by a window.',
  ],
  [
    /\b(care|water|healthy|often)\b/i,
    'It looks healthy. Give it **six hours of sun** a day, and water it when the top of the soil feels dry.',
  ],
  [
    /\b(count|how many)\b/i,
    'There are **two objects** on the windowsill: the potted sunflower and the watering can.',
  ],
  [
    /\bcolou?rs?\b/i,
    'Mostly **yellow**, green and sky blue, with warm terracotta and wood in the foreground.',
  ],
];

/** One for each 30-second chunk, in turn. */
export const TRANSCRIPT_PARTS = [
  'Pick up the seedlings on Thursday, and ask whether the greenhouse order has shipped. We need twelve trays of basil and about as many of thyme.',
  'If the weather holds, we can plant the south bed on Saturday morning. Bring the long hose, because the tap by the shed is still broken.',
  'One more thing: the market opens at eight this week, not at nine.',
];
const SPANISH_PARTS = [
  'Recoge las plántulas el jueves y pregunta si ya han enviado el pedido del invernadero. Necesitamos doce bandejas de albahaca y otras tantas de tomillo.',
  'Si el tiempo acompaña, podemos plantar el bancal sur el sábado por la mañana. Trae la manguera larga, porque el grifo del cobertizo sigue roto.',
  'Una cosa más: esta semana el mercado abre a las ocho, no a las nueve.',
];

function findMedia(prompt: Prompt): MediaAttachment | undefined {
  const messages = prompt.kind === 'chat' ? prompt.messages : [];
  return messages.flatMap(
    message => (message.role === 'user' && message.media) || [],
  )[0];
}

export const MEDIA_REPLIES: ReplyScript[] = [
  ({ prompt }) => {
    const media = findMedia(prompt);
    const text = getLastUserText(prompt);
    if (media?.kind === 'image') {
      return {
        text:
          PHOTO_ANSWERS.find(([pattern]) => pattern.test(text))?.[1] ??
          PHOTO_DESCRIPTION,
      };
    }
    if (media?.kind === 'audio') {
      const parts = text.includes('Spanish') ? SPANISH_PARTS : TRANSCRIPT_PARTS;
      const chunkIndex = Number(/(\d+)\.wav$/.exec(media.path)?.[1] ?? 0);
      return { text: parts[chunkIndex % parts.length] };
    }
    return undefined;
  },
];
