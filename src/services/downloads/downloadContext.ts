import type { NetworkClient } from '../../types/network';
import type { AppServices } from '../../types/services';
import type { ModelRecords } from '../models/modelRecords';

/** What the download functions work with. */
export interface DownloadContext {
  services: Pick<
    AppServices,
    'fileSystem' | 'device' | 'network' | 'lifecycle' | 'clock'
  >;
  networkClient: NetworkClient;
  records: ModelRecords;
  createTemporaryPath(): string;
}
