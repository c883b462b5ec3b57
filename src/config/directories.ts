/** Directories inside the app's directory. None of them is backed up. */
export const DIRECTORIES = {
  models: 'models',
  images: 'images',
  audio: 'audio',
  thumbnails: 'thumbnails',
  promptCache: 'prompt-cache',
  /** Files of earlier launches are deleted at start-up. */
  temporary: 'temporary',
} as const;
