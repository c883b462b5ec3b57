jest.mock('react-native-permissions', () => ({
  requestNotifications: jest.fn(),
}));
jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_DATA_SYNC: 1 },
  AndroidImportance: { LOW: 2 },
  default: {
    registerForegroundService: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

const NOTIFICATION = {
  title: 'Downloading Gemma',
  body: '1 GB of 4 GB',
  progress: 0.25,
};

function createTransfer(platform = 'android') {
  jest.resetModules();
  require('react-native').Platform.OS = platform;
  const lifecycle = { isForeground: jest.fn(() => true) };
  return {
    lifecycle,
    transfer: require('../backgroundTransfer').createBackgroundTransfer(
      lifecycle,
    ),
    notifee: require('react-native-notify-kit').default,
    permissions: require('react-native-permissions'),
  };
}

test('shows the progress in a dataSync foreground service', async () => {
  const { transfer, notifee } = createTransfer();

  await transfer.show(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [1],
    progress: { max: 100, current: 25 },
  });
});

test('keeps the headless task, and so the timers, running until the transfer ends', async () => {
  const { transfer, notifee } = createTransfer();
  await transfer.show(NOTIFICATION);
  const onTaskEnd = jest.fn();
  notifee.registerForegroundService.mock.lastCall[0]().then(onTaskEnd);

  await transfer.show(NOTIFICATION);
  expect(onTaskEnd).not.toHaveBeenCalled();

  await transfer.hide();
  expect(onTaskEnd).toHaveBeenCalled();
});

test('stops a service that was still starting', async () => {
  const { transfer, notifee } = createTransfer();

  await Promise.all([transfer.show(NOTIFICATION), transfer.hide()]);

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('restarts after the system timeout only in the foreground', async () => {
  const { transfer, notifee, lifecycle } = createTransfer();
  await transfer.show(NOTIFICATION);
  await notifee.onBackgroundEvent.mock.lastCall[0]({ type: 9 });

  lifecycle.isForeground.mockReturnValue(false);
  await transfer.show(NOTIFICATION);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);

  lifecycle.isForeground.mockReturnValue(true);
  await transfer.show(NOTIFICATION);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
});

test('asks for the notification permission once', async () => {
  const { transfer, permissions } = createTransfer();

  await transfer.show(NOTIFICATION);
  await transfer.show(NOTIFICATION);

  expect(permissions.requestNotifications).toHaveBeenCalledTimes(1);
});

test('shows markup in a model name as text', async () => {
  const { transfer, notifee } = createTransfer();

  await transfer.show({ ...NOTIFICATION, title: '<b>Q&A' });

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
    '&lt;b>Q&amp;A',
  );
});

test('never starts the service on iOS', async () => {
  const { transfer, notifee } = createTransfer('ios');

  await transfer.show(NOTIFICATION);

  expect(notifee.registerForegroundService).not.toHaveBeenCalled();
});
