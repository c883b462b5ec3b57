import type { SkillManifest } from '../../types/skill';
import { AppError } from '../../utils/appError';

const MAX_PROBED_SCRIPTS = 6;

/** The scripts that `instructions` may refer to, relative to the skill's directory. */
function listScriptPaths(instructions: string): string[] {
  const paths: string[] =
    instructions.match(
      /\bscripts\/(?:[\w-]{1,64}\/){0,4}[\w-]{1,64}(?:\.\w+)+/g,
    ) ?? [];
  if (instructions.includes('run_js')) {
    // run_js takes the name of a page in scripts/, and defaults to index.html.
    const pageNames = [
      'index.html',
      ...(instructions.match(/\b[\w-]{1,64}\.html\b/g) ?? []),
    ];
    paths.unshift(...pageNames.map(name => `scripts/${name}`));
  }
  return [...new Set(paths)].slice(0, MAX_PROBED_SCRIPTS);
}

/** Throws `skillNeedsScript` when a script exists. A mention is not enough: text-only skills name `run_js` too. */
export async function assertNoScripts(
  { instructions = '' }: SkillManifest,
  hasFile: (relativePath: string) => Promise<boolean>,
): Promise<void> {
  for (const path of listScriptPaths(instructions)) {
    if (await hasFile(path)) {
      throw new AppError(
        'skillNeedsScript',
        `The skill depends on script=${path}`,
        { path },
      );
    }
  }
}

/** A tool of another app that the instructions mention, and that the model cannot call here. */
export function findForeignToolName({
  instructions = '',
  tools,
}: SkillManifest): string | undefined {
  return instructions
    .match(/\brun_(?:js|intent)\b/g)
    ?.find(name => tools.every(tool => tool.name !== name));
}
