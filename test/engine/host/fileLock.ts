import { readlinkSync, symlinkSync, unlinkSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 500;

function getErrorCode(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException).code;
}

function removeLockOfDeadProcess(path: string): void {
  try {
    // Signal 0 only tests that the process exists.
    process.kill(Number(readlinkSync(path)), 0);
  } catch (error) {
    if (getErrorCode(error) === 'ESRCH') {
      unlinkSync(path);
    }
  }
}

/** A symbolic link is created atomically together with its content, the owner's process id. */
function tryLock(path: string): boolean {
  try {
    symlinkSync(String(process.pid), path);
    return true;
  } catch (error) {
    if (getErrorCode(error) !== 'EEXIST') {
      throw error;
    }
    removeLockOfDeadProcess(path);
    return false;
  }
}

/** Runs `action` while no other process holds the lock at `path`. */
export async function runWithFileLock(
  path: string,
  action: () => void,
): Promise<void> {
  while (!tryLock(path)) {
    await setTimeout(POLL_INTERVAL_MS);
  }
  try {
    action();
  } finally {
    unlinkSync(path);
  }
}
