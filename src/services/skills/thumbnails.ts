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

/** The file is empty until the picture is complete, and absent after a failure. */
export async function downloadThumbnail(
  url: string,
  {
    services: { fileSystem },
    networkClient,
    createTemporaryPath,
  }: ThumbnailEnvironment,
  { messageId, signal }: ToolCallContext,
): Promise<void> {
  const path = getThumbnailPath(messageId);
  const temporaryPath = createTemporaryPath();
  // Deleting the message removes the empty file, which shows that the picture is no longer needed.
  await fileSystem.writeBytes(path, new Uint8Array());
  try {
    await fetchThumbnail(networkClient, url, temporaryPath, signal);
    if ((await fileSystem.getSize(path)) !== null) {
      await fileSystem.move(temporaryPath, path);
    }
  } catch (error) {
    await fileSystem.remove(path);
    throw error;
  } finally {
    await fileSystem.remove(temporaryPath);
  }
}
