import type {
  ImportDraft,
  ImportOptions,
} from '../../services/models/importDraft';
import type { Model, Transfer } from '../../types/model';
import type { NetworkStatus } from '../../types/platform';
import type { AppError } from '../../utils/appError';

export interface CatalogSlice {
  /** The catalog's entries, each in the state `absent`. */
  catalogModels: Model[];
  /** Null while the bundled catalog is shown. */
  catalogRefreshedAt: string | null;
  isRefreshingCatalog: boolean;
  /** Replaces the catalog and saves `address` as the setting. On a rejection neither changes. */
  refreshCatalog(address: string): Promise<void>;
  /** Forgets the address and the cached catalog. */
  restoreBundledCatalog(): void;
}

/** The actions report their own failures as notices. */
export interface DownloadSlice {
  /** Changes several times a second: select from it narrowly. */
  transfer: Transfer | null;
  network: NetworkStatus;
  /** Also resumes or retries a download, and adds the missing files of a text-only model. */
  startDownload(modelId: string, isMeteredAllowed?: boolean): Promise<void>;
  pauseDownload(modelId: string): Promise<void>;
  cancelDownload(modelId: string): Promise<void>;
  /** Unloads the model and removes its files and settings. Conversations and results stay. */
  deleteModel(modelId: string): Promise<void>;
}

export interface ImportProgress {
  /** Null until the weights have been validated. */
  draft: ImportDraft | null;
  /** Name of the file that is being copied. */
  copyingFileName: string | null;
  /** Why the last picked file was rejected, or the model was not saved. */
  error: AppError | null;
}

export interface ImportSlice {
  /** Null when no import is open. */
  modelImport: ImportProgress | null;
  pickImportWeights(): Promise<void>;
  pickImportProjector(): Promise<void>;
  removeImportProjector(): void;
  finishImport(options: ImportOptions): Promise<void>;
  discardImport(): void;
}

export interface ModelState extends CatalogSlice, DownloadSlice, ImportSlice {
  /** The models on the phone, then the rest of the catalog. Download progress does not change this array. */
  models: Model[];
}
