import type { i18n } from 'i18next';
import { z } from 'zod';
import type { KeyValueStorage } from '../../types/platform';
import { skillSchema, type Skill } from '../../types/skill';
import { createRecordCollection } from '../storage/recordCollection';
import { createStoredValue } from '../storage/storedValue';
import { createBuiltInSkills } from './builtInSkills';

export interface SkillRecords {
  /** Built-in skills first, then loaded skills in the order of their addition. */
  readAll(): Skill[];
  save(skill: Skill): void;
  remove(id: string): void;
}

/** Of a built-in skill only the switch is stored, so its definition follows the app's release. */
export function createSkillRecords(
  storage: KeyValueStorage,
  translator: i18n,
): SkillRecords {
  const loadedSkills = createRecordCollection(storage, 'skill', skillSchema);
  const disabledIds = createStoredValue(
    storage,
    'disabledBuiltInSkills',
    z.array(z.string()),
  );

  return {
    readAll: () => [
      ...createBuiltInSkills(translator, disabledIds.read() ?? []),
      ...loadedSkills.readMany(),
    ],
    save(skill) {
      if (skill.source === 'url') {
        loadedSkills.save(skill);
        return;
      }
      const otherIds = (disabledIds.read() ?? []).filter(id => id !== skill.id);
      disabledIds.write(skill.enabled ? otherIds : [...otherIds, skill.id]);
    },
    remove: id => loadedSkills.remove(id),
  };
}
