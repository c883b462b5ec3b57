import type { NodeStandIns } from '../../dev/standIns/createNodeStandIns';
import { createI18n } from '../../src/i18n/createI18n';
import { getErrorText } from '../../src/i18n/getErrorText';
import { createAppStores } from '../../src/store/createAppStores';
import type { Task } from '../../src/types/model';
import { toAppError } from '../../src/utils/appError';
import type { EvaluationOptions, EvaluationSession } from './evaluationSession';
import { prepareModel } from './prepareModel';
import { TASK_RUNS } from './taskRuns';

/** The user's text for an error, followed by the technical message. */
function formatError({ context }: EvaluationSession, cause: unknown): string {
  const error = toAppError(cause);
  return error.code === 'unexpected'
    ? error.message
    : `${getErrorText(context.translator, error)} (${error.message})`;
}

async function runTask(
  session: EvaluationSession,
  task: Task,
): Promise<boolean> {
  session.printLine(`\n${session.context.translator.t(`tasks.${task}`)}`);
  try {
    const lines = await TASK_RUNS[task](session);
    lines.forEach(line => session.printLine(`  ${line}`));
    return true;
  } catch (error) {
    session.printLine(`  FAILED: ${formatError(session, error)}`);
    return false;
  }
}

/** Resolves with the exit code: 1 when the model is rejected or a task fails. A wrong answer is no failure. */
export async function evaluateModel(
  services: NodeStandIns,
  options: EvaluationOptions,
  printLine: (line: string) => void,
): Promise<0 | 1> {
  const session = {
    ...createAppStores(services, createI18n()),
    services,
    options,
    printLine,
  };
  try {
    const { name, tasks, promptFormat, contextLength } =
      await prepareModel(session);
    printLine(
      `${name}: promptFormat=${promptFormat}, contextLength=${contextLength}`,
    );
    let passedCount = 0;
    for (const task of tasks) {
      passedCount += Number(await runTask(session, task));
    }
    printLine(`\n${passedCount} of ${tasks.length} tasks ran without an error`);
    return passedCount === tasks.length ? 0 : 1;
  } catch (error) {
    printLine(`FAILED: ${formatError(session, error)}`);
    return 1;
  } finally {
    await session.dispose();
  }
}
