import nightWalk from '../../docs/examples/night-walk.json';
import recipeCard from '../../docs/examples/recipe-card.json';
import weather from '../../docs/examples/weather.json';
import { createI18n } from '../../src/i18n/createI18n';
import { createSkillPreview } from '../../src/services/skills/skillPreview';
import { createSkillRecords } from '../../src/services/skills/skillRecords';
import { validateManifest } from '../../src/services/skills/validateManifest';
import type { AppServices } from '../../src/types/services';
import type { Skill } from '../../src/types/skill';
import { createId } from '../../src/utils/id';

/** Stores a skill as "Load from URL" would. Call it before the app starts. */
export function seedSkill(
  { storage, clock }: AppServices,
  manifest: unknown,
  changes: Partial<Skill> = {},
): Skill {
  const records = createSkillRecords(storage, createI18n());
  const id = createId(clock.getTime());
  const fetchedSkill = {
    url: `https://skills.example/${id}.json`,
    manifest: validateManifest(manifest),
  };
  const skill = {
    ...createSkillPreview(fetchedSkill, records.readAll(), id).skill,
    ...changes,
  };
  records.save(skill);
  return skill;
}

export function seedSkills(services: AppServices): void {
  seedSkill(services, weather, {
    url: 'https://skills.example/weather.json',
  });
  seedSkill(services, recipeCard, {
    url: 'https://skills.example/recipe-card.json',
  });
  seedSkill(services, nightWalk, {
    url: 'https://skills.example/night-walk.json',
  });
}
