import {
  createStandIns,
  type StandIns,
} from '../../dev/standIns/createStandIns';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';

export { installModel } from '../../dev/samples/installModel';
export { createStandIns as createTestServices, type StandIns as TestServices };

/**
 * The same phone after the process was killed: a copy of what is on disk now,
 * and new stand-ins. Late writes of the old process do not reach the copy.
 */
export function createRelaunchServices({
  storage,
  fileSystem,
  config,
  clock,
  hosts,
}: StandIns): StandIns {
  return createStandIns({
    storage: createMemoryStorage(storage.getEntries()),
    fileSystem: fileSystem.clone(),
    config,
    clock,
    hosts,
  });
}
