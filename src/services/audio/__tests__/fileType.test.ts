import { createMemoryFileSystem } from '../../../../dev/standIns/memoryFileSystem';
import { detectAudioExtension } from '../fileType';

const ID3_TAG = `ID3\x04\0\0\0\0\x01\x02${'\0'.repeat(130)}`;

function detectExtension(content) {
  const fileSystem = createMemoryFileSystem();
  fileSystem.putFile('picked', Buffer.from(content, 'latin1'));
  return detectAudioExtension(fileSystem, 'picked');
}

test.each([
  ['a WAV file whose size holds a line feed', 'RIFF\n\0\0\0WAVEfmt ', 'wav'],
  ['an iPhone voice memo', '\0\0\0\x1cftypM4A \0\0', 'm4a'],
  ['an Android recording', '\0\0\0\x18ftyp3gp4\0\0', 'm4a'],
  ['an MP3 file without a tag', '\xff\xfb\x90\x64', 'mp3'],
  ['an MP3 file with padding after its tag', `${ID3_TAG}\0\0\0\0`, 'mp3'],
  ['raw AAC', '\xff\xf1\x50\x80', 'aac'],
  ['raw AAC after an ID3 tag', `${ID3_TAG}\xff\xf1\x50\x80`, 'aac'],
  ['a FLAC file', 'fLaC\0\0\0\x22', 'flac'],
  ['an Opus voice message', 'OggS\0\x02', 'ogg'],
])('recognizes %s', async (_, content, expectedExtension) => {
  expect(await detectExtension(content)).toBe(expectedExtension);
});

test.each([
  ['an empty file', ''],
  ['a web page', '<!doctype html>'],
  ['UTF-16 text', '\xff\xfeH\0i\0'],
  ['a JPEG photo', '\xff\xd8\xff\xe0'],
  ['a WebP photo', 'RIFF\0\0\0\0WEBP'],
  ['a HEIC photo', '\0\0\0\x18ftypheic'],
])('finds no audio in %s', async (_, content) => {
  expect(await detectExtension(content)).toBeUndefined();
});
