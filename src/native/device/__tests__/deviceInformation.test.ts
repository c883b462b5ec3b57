import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createDeviceInformation } from '../deviceInformation';

jest.mock('react-native-blob-util', () => ({ fs: { readFile: jest.fn() } }));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

beforeEach(() => {
  Platform.OS = 'android';
});

test("reads the resident size from Android's process status", async () => {
  BlobUtil.fs.readFile.mockResolvedValue(
    'VmHWM:\t 9000000 kB\nVmRSS:\t 5000000 kB\nRssAnon:\t 1 kB\n',
  );

  expect(await createDeviceInformation().getUsedMemoryBytes()).toBe(
    5_120_000_000,
  );
});

test.each([
  ['0-7\n', 8],
  ['0-11\n', 12],
  ['0\n', 1],
])('counts the processors in %j', async (text, expected) => {
  BlobUtil.fs.readFile.mockResolvedValue(text);

  expect(await createDeviceInformation().getProcessorCount()).toBe(expected);
});
