import { DIRECTORIES } from '../../config/directories';
import type { AppServices } from '../../types/services';
import { createId } from '../../utils/id';

export interface TemporaryFiles {
  /** `extension` has no dot. */
  createPath(extension?: string): string;
  removeFilesOfEarlierLaunches(): Promise<void>;
}

export function createTemporaryFiles({
  fileSystem,
  clock,
}: AppServices): TemporaryFiles {
  const launchPrefix = `${DIRECTORIES.temporary}/${createId(clock.getTime())}-`;
  let fileCount = 0;
  return {
    createPath(extension = 'tmp') {
      fileCount += 1;
      return `${launchPrefix}${fileCount}.${extension}`;
    },
    async removeFilesOfEarlierLaunches() {
      const files = await fileSystem.listFiles(DIRECTORIES.temporary);
      const staleFiles = files.filter(
        file => !file.path.startsWith(launchPrefix),
      );
      await Promise.all(staleFiles.map(file => fileSystem.remove(file.path)));
    },
  };
}
