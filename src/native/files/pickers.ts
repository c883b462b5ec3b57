import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { DIRECTORIES } from '../../config/directories';
import type { ExternalFile, Pickers } from '../../types/media';
import { createId } from '../../utils/id';
import { getAbsolutePath, getFileUri, toBlobUtilSource } from './appDirectory';
import { copyFile, removePath } from './fileOperations';

async function pickDocument(type: string[]): Promise<ExternalFile | null> {
  try {
    // Neither mode copies the file. Android's 'import' also offers apps, such as the voice recorder.
    const [file] = await pick(
      Platform.OS === 'ios' ? { mode: 'open', type } : { mode: 'import', type },
    );
    return { uri: file.uri, name: file.name ?? '', sizeBytes: file.size };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function pickPhoto(): Promise<ExternalFile | null> {
  const { didCancel, errorCode, errorMessage, assets } =
    await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
  if (didCancel) {
    return null;
  }
  const photo = assets?.[0];
  if (photo?.uri === undefined) {
    throw new Error(
      `The photo picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}`,
    );
  }
  // The library leaves its copy in the system's cache, which the app never clears.
  const libraryCopy = toBlobUtilSource(photo.uri);
  const path = `${DIRECTORIES.temporary}/${createId(Date.now())}`;
  try {
    await copyFile(libraryCopy, getAbsolutePath(path));
  } finally {
    await removePath(libraryCopy);
  }
  return {
    uri: getFileUri(path),
    name: photo.fileName ?? '',
    sizeBytes: photo.fileSize ?? null,
  };
}

export const nativePickers: Pickers = {
  // GGUF has no registered type; the import checks the content.
  pickModelFile: () => pickDocument([types.allFiles]),
  // Android gives some Ogg files an application type, and older iOS versions give them none.
  pickAudioFile: () =>
    pickDocument(
      Platform.OS === 'ios'
        ? [types.allFiles]
        : [types.audio, 'application/ogg'],
    ),
  pickPhoto,
};
