import path from 'node:path';
// tsx gives an ES module its own copy of each import, so AppError is checked in a CommonJS module, like src/.
import { reportSkillFile } from './validateSkillFile';

const [fileArgument, ...extraArguments] = process.argv.slice(2);
if (fileArgument === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run validate-skill -- <manifest.json | SKILL.md>');
  process.exitCode = 1;
} else {
  // npm runs scripts in the project's root; INIT_CWD is where the command was typed.
  process.exitCode = await reportSkillFile(
    path.resolve(process.env.INIT_CWD ?? '.', fileArgument),
  );
}
