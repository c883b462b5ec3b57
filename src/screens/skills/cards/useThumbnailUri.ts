import { useEffect, useState } from 'react';
import { useAppStore, useServices } from '../../../hooks/useAppContext';
import { getThumbnailPath } from '../../../services/skills/thumbnails';

/** The stored picture of a message, once it exists. Never starts a request. */
export function useThumbnailUri(messageId: string): string | null {
  const { fileSystem } = useServices();
  const isDownloading = useAppStore('skills', state =>
    state.pendingThumbnailIds.includes(messageId),
  );
  const showError = useAppStore('notices', state => state.showError);
  const path = getThumbnailPath(messageId);
  // A path, not a flag: the list reuses a card for another message.
  const [existingPath, setExistingPath] = useState<string | null>(null);

  useEffect(() => {
    if (!isDownloading) {
      fileSystem
        .getSize(path)
        .then(sizeBytes => sizeBytes && setExistingPath(path), showError);
    }
  }, [fileSystem, isDownloading, path, showError]);

  return existingPath === path ? fileSystem.getDisplayUri(path) : null;
}
