import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript, with its patch, runs on this replacement for its native module.
const nativeModule = {
  getConstants: () => ({ DocumentDir: '/documents' }),
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),
  cancelRequest: jest.fn(),
  enableProgressReport: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.ReactNativeBlobUtil = nativeModule;
const { nativeTransport } = require('../httpTransport');

function sendRequest(overrides = {}) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const response = nativeTransport.send({
    url: 'https://example.com/file',
    method: 'GET',
    headers: {},
    destinationPath: 'temporary/body',
    isBackgroundAllowed: false,
    signal: controller.signal,
    onProgress,
    ...overrides,
  });
  const [options, taskId, , , , , invokeCallback] =
    nativeModule.fetchBlob.mock.lastCall ?? [];
  return {
    response,
    controller,
    onProgress,
    options,
    taskId,
    completeRequest: (status = 200, headers = {}) =>
      invokeCallback(null, 'path', options.path, { status, headers }),
    failRequest: message => invokeCallback(message),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('writes to the app directory and follows no redirect', () => {
  expect(sendRequest().options).toMatchObject({
    path: '/documents/cloche/temporary/body',
    followRedirect: false,
  });
});

test.each([true, false])(
  'sets IOSBackgroundTask from isBackgroundAllowed=%s',
  isBackgroundAllowed => {
    expect(sendRequest({ isBackgroundAllowed }).options.IOSBackgroundTask).toBe(
      isBackgroundAllowed,
    );
  },
);

test('returns the status and lower-case header names', async () => {
  const { response, completeRequest } = sendRequest();

  completeRequest(206, { 'Content-Range': 'bytes 0-9/20' });

  expect(await response).toEqual({
    status: 206,
    headers: { 'content-range': 'bytes 0-9/20' },
  });
});

test('reports progress as a number', () => {
  const { taskId, onProgress } = sendRequest();

  DeviceEventEmitter.emit(
    'ReactNativeBlobUtilProgress',
    JSON.stringify({ taskId, written: '4096', total: -1 }),
  );

  expect(onProgress).toHaveBeenCalledWith(4096);
});

test('rejects an aborted request only after the native writer has stopped', async () => {
  const { response, controller, failRequest } = sendRequest();
  const onRejection = jest.fn();
  response.catch(onRejection);

  controller.abort();
  await jest.advanceTimersByTimeAsync(50);
  expect(onRejection).not.toHaveBeenCalled();

  failRequest('task cancelled');
  await expect(response).rejects.toThrow('task cancelled');
});

test('repeats a cancellation until the request ends', async () => {
  const { response, controller, failRequest } = sendRequest();

  controller.abort();
  jest.advanceTimersByTime(100);
  failRequest('task cancelled');
  await expect(response).rejects.toThrow();

  expect(nativeModule.cancelRequest).toHaveBeenCalledTimes(2);
  expect(jest.getTimerCount()).toBe(0);
});

test('rejects when the response arrives after an abort', async () => {
  const { response, controller, completeRequest } = sendRequest();

  controller.abort();
  completeRequest();

  await expect(response).rejects.toThrow('aborted');
});

test('sends nothing when the signal has already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(
    sendRequest({ signal: controller.signal }).response,
  ).rejects.toThrow('aborted');
  expect(nativeModule.fetchBlob).not.toHaveBeenCalled();
});

test('refuses a body that the library would read as a file reference', async () => {
  const { response } = sendRequest({
    method: 'POST',
    body: 'ReactNativeBlobUtil-file:///documents/cloche/records',
  });

  await expect(response).rejects.toThrow('must not start with');
  expect(nativeModule.fetchBlob).not.toHaveBeenCalled();
});

test('leaves no progress listener after a request', async () => {
  const initialCount = DeviceEventEmitter.listenerCount(
    'ReactNativeBlobUtilProgress',
  );
  const { response, completeRequest } = sendRequest();

  completeRequest();
  await response;

  expect(DeviceEventEmitter.listenerCount('ReactNativeBlobUtilProgress')).toBe(
    initialCount,
  );
});
