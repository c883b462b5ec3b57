import type { StandIns } from '../standIns/createStandIns';
import { seedTranscripts } from './audio';
import { seedBenchmarkRuns } from './benchmark';
import { seedGarden } from './commands';
import { seedConversations } from './conversations';
import { seedPromptRuns } from './promptLab';
import { seedSkills } from './skills';

/** Writes the records and files of the preview's `history` scenario. Call it before the app starts. */
export async function seedSavedWork(services: StandIns): Promise<void> {
  await seedConversations(services);
  seedPromptRuns(services);
  seedBenchmarkRuns(services);
  seedGarden(services);
  seedSkills(services);
  await seedTranscripts(services);
}
