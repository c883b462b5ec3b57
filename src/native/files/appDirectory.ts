import BlobUtil from 'react-native-blob-util';

/** Not under Caches, which the system may purge. */
export function getAppDirectory(): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/cloche`;
}

export function getAbsolutePath(path: string): string {
  return `${getAppDirectory()}/${path}`;
}

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function getFileUri(path: string): string {
  return toFileUri(getAbsolutePath(path));
}

/** blob-util reads a `content://` URI or a plain path; on iOS it reads no `file://` URI. */
export function toBlobUtilSource(uri: string): string {
  return uri.startsWith('file://')
    ? decodeURIComponent(uri.slice('file://'.length))
    : uri;
}
