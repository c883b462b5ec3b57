import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { createI18n } from '../src/i18n/createI18n';
import { getErrorText } from '../src/i18n/getErrorText';
import { createBuiltInSkills } from '../src/services/skills/builtInSkills';
import { parseSkillFile } from '../src/services/skills/parseSkillFile';
import { assertUniqueNames } from '../src/services/skills/skillPreview';
import { assertNoScripts } from '../src/services/skills/skillScripts';
import { MAX_SKILL_BYTES, type SkillManifest } from '../src/types/skill';
import { AppError, toAppError } from '../src/utils/appError';
import { decodeUtf8 } from '../src/utils/text';

const translator = createI18n();

async function validateSkillFile(filePath: string): Promise<SkillManifest> {
  if (statSync(filePath).size > MAX_SKILL_BYTES) {
    throw new AppError(
      'skillTooLarge',
      `The file exceeds maxBytes=${MAX_SKILL_BYTES}`,
    );
  }
  const manifest = parseSkillFile(decodeUtf8(readFileSync(filePath)));
  assertUniqueNames(manifest, createBuiltInSkills(translator, []));
  await assertNoScripts(manifest, async scriptPath =>
    existsSync(path.join(path.dirname(filePath), scriptPath)),
  );
  return manifest;
}

/** Prints the skill's name, or the reason why the app would refuse it. Resolves with the exit code. */
export async function reportSkillFile(filePath: string): Promise<number> {
  try {
    const { name } = await validateSkillFile(filePath);
    console.log(`Valid skill: ${name}`);
    return 0;
  } catch (cause) {
    const error = toAppError(cause);
    console.error(
      error.code === 'unexpected'
        ? error.message
        : getErrorText(translator, error),
    );
    return 1;
  }
}
