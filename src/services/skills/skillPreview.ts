import type { Skill, SkillManifest, SkillPreview } from '../../types/skill';
import { READ_SKILL_TOOL_NAME } from './builtInSkills';
import type { FetchedSkill } from './fetchSkill';
import { createFieldError } from './fieldError';

export function hasSkillName(skill: Skill, name: string): boolean {
  return skill.name.toLowerCase() === name.trim().toLowerCase();
}

export function findToolOwner(
  skills: Skill[],
  toolName: string,
): Skill | undefined {
  return skills.find(skill =>
    skill.manifest.tools.some(tool => tool.name === toolName),
  );
}

/** Disabled skills count too, so that turning one on can never create a conflict. */
export function assertUniqueNames(
  manifest: SkillManifest,
  otherSkills: Skill[],
): void {
  if (otherSkills.some(skill => hasSkillName(skill, manifest.name))) {
    throw createFieldError('skillNameTaken', ['name'], { name: manifest.name });
  }
  manifest.tools.forEach(({ name }, index) => {
    const path = ['tools', index, 'name'];
    const owner = findToolOwner(otherSkills, name);
    if (owner !== undefined) {
      throw createFieldError('skillToolNameTaken', path, {
        name,
        skillName: owner.name,
      });
    }
    if (name === READ_SKILL_TOOL_NAME) {
      throw createFieldError('skillToolNameReserved', path, { name });
    }
  });
}

/** A fetched skill replaces the loaded skill with its URL, or else the one with its name. */
export function createSkillPreview(
  { url, manifest }: FetchedSkill,
  skills: Skill[],
  newId: string,
): SkillPreview {
  const loadedSkills = skills.filter(skill => skill.source === 'url');
  const previousSkill =
    loadedSkills.find(skill => skill.url === url) ??
    loadedSkills.find(skill => hasSkillName(skill, manifest.name));
  assertUniqueNames(
    manifest,
    skills.filter(skill => skill !== previousSkill),
  );
  const skill: Skill = {
    id: previousSkill?.id ?? newId,
    name: manifest.name,
    description: manifest.description,
    source: 'url',
    url,
    version: manifest.version,
    enabled: previousSkill?.enabled ?? true,
    manifest,
    // Anyone can publish a skill under a known name, so consent stays with the URL.
    allowedDomains:
      previousSkill?.url === url ? previousSkill.allowedDomains : [],
  };
  return { skill, previousSkill };
}

export function isUpToDate({ skill, previousSkill }: SkillPreview): boolean {
  return (
    previousSkill?.url === skill.url &&
    JSON.stringify(previousSkill?.manifest) === JSON.stringify(skill.manifest)
  );
}
