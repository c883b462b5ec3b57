import { toAppError } from '../src/utils/appError';
import { runCommandLine } from './evaluation/commandLine';

try {
  process.exitCode = await runCommandLine(process.argv.slice(2));
} catch (error) {
  console.error(toAppError(error).message);
  process.exitCode = 1;
}
