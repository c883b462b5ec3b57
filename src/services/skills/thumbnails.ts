import { fetchThumbnail } from '../../api/wikipedia';
import { DIRECTORIES } from '../../config/directories';
import type { NetworkClient } from '../../types/network';
import type { AppServices } from '../../types/services';
import type { ToolCallContext } from '../../types/tools';

/** A StoreContext satisfies this. */
interface ThumbnailEnvironment {
  services: AppServices;
  networkClient: NetworkClient;
  createTemporaryPath(): string;
}

export function getThumbnailPath(messageId: string): string {
  return `${DIRECTORIES.thumbnails}/${messageId}`;
}

/** The file appears only when it is complete. */
export async function downloadThumbnail(
  url: string,
  { services, networkClient, createTemporaryPath }: ThumbnailEnvironment,
  { messageId, signal }: ToolCallContext,
): Promise<void> {
  const temporaryPath = createTemporaryPath();
  try {
    await fetchThumbnail(networkClient, url, temporaryPath, signal);
    await services.fileSystem.move(temporaryPath, getThumbnailPath(messageId));
  } finally {
    await services.fileSystem.remove(temporaryPath);
  }
}
