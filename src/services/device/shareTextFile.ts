import { DIRECTORIES } from '../../config/directories';
import type { AppServices } from '../../types/services';
import { encodeUtf8 } from '../../utils/text';

/** The receiving app may read the file after the sheet closes, so it stays until the next launch. */
export async function shareTextFile(
  { fileSystem, sharing }: AppServices,
  file: { name: string; mimeType: string; text: string },
): Promise<void> {
  const path = `${DIRECTORIES.temporary}/${file.name}`;
  await fileSystem.writeBytes(path, encodeUtf8(file.text));
  await sharing.shareFile(path, file.mimeType);
}
