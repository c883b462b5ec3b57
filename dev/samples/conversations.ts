import { millisecondsInHour } from 'date-fns/constants';
import { DIRECTORIES } from '../../src/config/directories';
import { createConversationRepository } from '../../src/services/conversations/conversationRepository';
import type { ConversationTask, Message } from '../../src/types/conversation';
import { createId } from '../../src/utils/id';
import type { StandIns } from '../standIns/createStandIns';

interface SampleConversation {
  /** Defaults to `chat`. */
  task?: ConversationTask;
  title: string;
  ageHours: number;
  turns: { question: string; reply: Partial<Message> }[];
}

/** Oldest first. */
const SAMPLES: SampleConversation[] = [
  {
    title: 'Times tables practice',
    ageHours: 24 * 45,
    turns: Array.from({ length: 60 }, (_, index) => ({
      question: `What is ${index + 1} × 7?`,
      reply: { text: `${index + 1} × 7 is **${(index + 1) * 7}**.` },
    })),
  },
  {
    title:
      'A packing list for three rainy days of walking in the hills, with hand luggage only',
    ageHours: 24 * 4,
    turns: [
      {
        question: 'What should I pack for three rainy days of walking?',
        reply: {
          text: '- A waterproof jacket\n- Two merino shirts\n- Three pairs of wool socks\n- A dry bag for your phone',
        },
      },
    ],
  },
  {
    title: 'Sourdough starter',
    ageHours: 24,
    turns: [
      {
        question: 'My sourdough starter smells of vinegar. Is it dead?',
        reply: {
          text: 'No, it is hungry. Keep a spoonful, and feed it equal weights of flour and water **twice a day**.',
        },
      },
    ],
  },
  {
    task: 'image',
    title: 'What plant is this?',
    ageHours: 3,
    turns: [
      {
        question: 'What plant is this?',
        reply: { text: 'A **sunflower**, growing in a terracotta pot.' },
      },
      {
        question: 'How often should I water it?',
        reply: {
          text: 'Whenever the top of the soil feels dry: on a sunny windowsill, about **every two days**.',
        },
      },
    ],
  },
  {
    title: 'Train speed',
    ageHours: 0,
    turns: [
      {
        question: 'A train covers 210 km in 1 h 45 min. How fast is it going?',
        reply: {
          reasoning:
            '45 minutes is 0.75 hours, so the trip takes 1.75 hours. Speed is distance over time: 210 ÷ 1.75 = 120.',
          reasoningMs: 3200,
          text: 'It averages **120 km/h**. To check it yourself:\n\n```python\nhours = 1 + 45 / 60\nprint(210 / hours)  # 120.0\n```',
        },
      },
    ],
  },
];

export async function seedConversations(services: StandIns): Promise<void> {
  for (const { task = 'chat', title, ageHours, turns } of SAMPLES) {
    const repository = createConversationRepository(services, task);
    const timeMs = services.clock.getTime() - ageHours * millisecondsInHour;
    const id = createId(timeMs);
    const createdAt = new Date(timeMs).toISOString();
    const imageUri =
      task === 'image' ? `${DIRECTORIES.images}/${id}.jpg` : undefined;
    if (imageUri !== undefined) {
      await services.fileSystem.writeBytes(
        imageUri,
        services.camera.getPhoto('back'),
      );
    }
    repository.conversations.save({
      id,
      task,
      imageUri,
      modelId: 'gemma-4-e2b',
      modelName: 'Gemma 4 E2B',
      title,
      createdAt,
      updatedAt: createdAt,
      contextTokenCount: 700 + 24 * turns.length,
    });
    const messages = repository.getMessages(id);
    for (const { question, reply } of turns) {
      const fields = { status: 'done', createdAt } as const;
      messages.save(
        repository.createMessage(id, {
          ...fields,
          role: 'user',
          text: question,
        }),
      );
      messages.save(
        repository.createMessage(id, {
          ...fields,
          role: 'assistant',
          text: '',
          tokensPerSec: 24.6,
          ttftMs: 300,
          ...reply,
        }),
      );
    }
  }
}
