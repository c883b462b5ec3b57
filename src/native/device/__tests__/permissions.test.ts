import { Platform } from 'react-native';
import { requestMultiple } from 'react-native-permissions';
import { nativePermissions } from '../permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => jest.clearAllMocks());

test('grants photos without a prompt', async () => {
  expect(await nativePermissions.request('photos')).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each([
  ['granted', 'granted'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])(
  'maps a second calendar permission that is %s to %s',
  async (status, expected) => {
    Platform.OS = 'android';
    requestMultiple.mockImplementationOnce(async ([read, write]) => ({
      [read]: 'granted',
      [write]: status,
    }));

    expect(await nativePermissions.request('calendar')).toBe(expected);
  },
);
