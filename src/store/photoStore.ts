import { createStore, type StoreApi } from 'zustand/vanilla';
import { normalizePhoto } from '../services/images/normalizePhoto';
import type { CameraHandle } from '../types/media';
import { toAppError } from '../utils/appError';
import type { ConversationState } from './conversation/conversationState';
import type { StoreContext } from './storeContext';

/** Why the camera or the gallery is unavailable; the screen then offers the other one. */
export type PhotoAccessError =
  'cameraDenied' | 'photosDenied' | 'cameraUnavailable';

/** Gets a photo from the camera or the gallery and starts an Ask Image conversation with it. */
export interface PhotoState {
  accessError: PhotoAccessError | null;
  isPreparing: boolean;
  /** A normalized capture that waits for "Use photo" or "Retake". */
  capturePath: string | null;
  /** Resolves with true when the camera may open. */
  requestCamera(): Promise<boolean>;
  reportCameraUnavailable(): void;
  capturePhoto(camera: CameraHandle, isFlashEnabled: boolean): Promise<void>;
  acceptCapture(): Promise<void>;
  discardCapture(): void;
  pickPhoto(): Promise<void>;
}

export function createPhotoStore(
  { services, notices, createTemporaryPath }: StoreContext,
  conversations: StoreApi<ConversationState>,
): StoreApi<PhotoState> {
  const { fileSystem, permissions, pickers } = services;
  const { showError } = notices.getState();
  let isPicking = false;

  return createStore<PhotoState>((set, get) => {
    /** Returns the normalized copy of what `writeOriginal` wrote. The original, with its location data, is deleted. */
    async function preparePhoto(
      writeOriginal: (path: string) => Promise<void>,
    ): Promise<string> {
      const originalPath = createTemporaryPath('jpg');
      const photoPath = createTemporaryPath('jpg');
      set({ isPreparing: true });
      try {
        await writeOriginal(originalPath);
        await normalizePhoto(services, originalPath, photoPath);
        return photoPath;
      } finally {
        set({ isPreparing: false });
        await fileSystem.remove(originalPath);
      }
    }

    return {
      accessError: null,
      isPreparing: false,
      capturePath: null,

      async requestCamera() {
        const errorsByResult = {
          granted: null,
          denied: 'cameraDenied',
          unavailable: 'cameraUnavailable',
        } as const;
        const accessError = errorsByResult[await permissions.request('camera')];
        set({ accessError });
        return accessError === null;
      },

      reportCameraUnavailable: () => set({ accessError: 'cameraUnavailable' }),

      async capturePhoto(camera, isFlashEnabled) {
        if (get().isPreparing) {
          return;
        }
        try {
          set({
            capturePath: await preparePhoto(path =>
              camera.capturePhoto(path, isFlashEnabled),
            ),
          });
        } catch (cause) {
          showError(toAppError(cause, 'captureFailed'));
        }
      },

      async acceptCapture() {
        const { capturePath } = get();
        if (capturePath !== null) {
          set({ capturePath: null });
          await conversations
            .getState()
            .startImageConversation(capturePath)
            .catch(showError);
        }
      },

      discardCapture() {
        const { capturePath } = get();
        if (capturePath !== null) {
          set({ capturePath: null });
          fileSystem.remove(capturePath).catch(showError);
        }
      },

      async pickPhoto() {
        if (isPicking) {
          return;
        }
        isPicking = true;
        try {
          const isAllowed = (await permissions.request('photos')) === 'granted';
          set({ accessError: isAllowed ? null : 'photosDenied' });
          const file = isAllowed ? await pickers.pickPhoto() : null;
          if (file !== null) {
            const photoPath = await preparePhoto(path =>
              fileSystem.copyExternalFile(file.uri, path),
            );
            await conversations.getState().startImageConversation(photoPath);
          }
        } catch (cause) {
          showError(toAppError(cause, 'unreadablePhoto'));
        } finally {
          isPicking = false;
        }
      },
    };
  });
}
