import type { TFunction } from 'i18next';
import type { Skill } from '../../../types/skill';

/** The line under a skill's name. With `previousSkill` it shows the change of version. */
export function describeVersion(
  t: TFunction<'skills'>,
  { source, version }: Skill,
  previousSkill?: Skill,
): string | undefined {
  if (source === 'builtin') {
    return t('details.builtIn');
  }
  if (version === '') {
    return undefined;
  }
  return previousSkill?.version && previousSkill.version !== version
    ? t('load.versionChange', {
        previous: previousSkill.version,
        next: version,
      })
    : t('details.version', { version });
}
