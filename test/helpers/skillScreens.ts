import { seedSkill } from '../../dev/samples/skills';
import { enterText, pressButton, sendMessage } from './chatActions';
import { actAndFlush, renderTask, type User } from './renderApp';
import { createTestServices } from './testServices';

/** Opens Agent Skills with the skills of `manifests` stored. */
export function renderAgentSkills(...manifests: object[]) {
  const services = createTestServices();
  manifests.forEach(manifest => seedSkill(services, manifest));
  return renderTask('Agent Skills', { services });
}

export async function askWithSkills(user: User, text: string) {
  await sendMessage(user, text, 'Ask with skills');
  await actAndFlush();
}

/** From the skill list: enters `link` in "Load from URL" and asks for the preview. */
export async function previewSkillLink(user: User, link: string) {
  await pressButton(user, 'Load from URL');
  enterText('Skill link', link);
  await pressButton(user, 'Preview');
}
