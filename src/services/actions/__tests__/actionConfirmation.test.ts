import { createTestServices } from '../../../../test/helpers/testServices';
import { createI18n } from '../../../i18n/createI18n';
import type { ActionRequest, DeviceAction } from '../../../types/deviceAction';
import { createActionConfirmation } from '../actionConfirmation';

const LUNCH: DeviceAction = {
  kind: 'event',
  title: 'Lunch',
  start: '2027-01-12 12:30',
  end: '',
};
const MAP_SEARCH: DeviceAction = { kind: 'map', query: 'Rome' };

function createRequest(action: DeviceAction) {
  const services = createTestServices();
  let request: ActionRequest = { action, status: 'waiting' };
  const { confirmAction, cancelAction } = createActionConfirmation(
    { services, translator: createI18n() },
    {
      read: () => request,
      write: (_id, changedRequest) => (request = changedRequest),
    },
  );
  return {
    services,
    confirm: (correctedAction = action) => confirmAction('id', correctedAction),
    cancel: () => cancelAction('id'),
    getStatus: () => request.status,
  };
}

test('runs an action once on a double tap', async () => {
  const { services, confirm } = createRequest(LUNCH);

  await Promise.all([confirm(), confirm()]);

  expect(services.deviceControls.calendarEvents).toEqual([
    {
      title: 'Lunch',
      start: new Date(2027, 0, 12, 12, 30),
      end: new Date(2027, 0, 12, 13, 30),
    },
  ]);
});

test('does not run a finished action again', async () => {
  const { services, confirm } = createRequest(MAP_SEARCH);

  await confirm();
  await confirm();

  expect(services.links.openedUrls).toHaveLength(1);
});

test('does not run a cancelled action', async () => {
  const { services, confirm, cancel } = createRequest(MAP_SEARCH);

  cancel();
  await confirm();

  expect(services.links.openedUrls).toEqual([]);
});

test('ignores a cancellation while the action runs', async () => {
  const { confirm, cancel, getStatus } = createRequest(LUNCH);

  void confirm();
  cancel();

  expect(getStatus()).toBe('waiting');
});

test.each<[string, DeviceAction]>([
  ['an unparsable start', { ...LUNCH, start: 'next week' }],
  ['an unparsable end', { ...LUNCH, end: 'later' }],
  ['an end before the start', { ...LUNCH, end: '2027-01-12 11:00' }],
  ['a blank title', { ...LUNCH, title: ' ' }],
  ['a blank query', { kind: 'map', query: '' }],
  [
    'an email without text',
    { kind: 'email', to: 'Sam', subject: '', body: '' },
  ],
])('keeps waiting for %s', async (_description, action) => {
  const { confirm, getStatus } = createRequest(action);

  await confirm();

  expect(getStatus()).toBe('waiting');
});

test('puts the recipient into the body of an email draft', async () => {
  const { services, confirm } = createRequest({
    kind: 'email',
    to: 'sam@example.com',
    subject: 'Late',
    body: 'Ten minutes.',
  });

  await confirm();

  expect(services.deviceControls.emailDrafts).toEqual([
    { subject: 'Late', body: 'To: sam@example.com\n\nTen minutes.' },
  ]);
});

test('creates the event on a second attempt after the permission is granted', async () => {
  const { services, confirm } = createRequest(LUNCH);
  services.permissions.results.calendar = 'denied';
  await confirm();

  services.permissions.results.calendar = 'granted';
  await confirm();

  expect(services.deviceControls.calendarEvents).toHaveLength(1);
});

test('reports a map search without a map app as unavailable', async () => {
  const { services, confirm, getStatus } = createRequest(MAP_SEARCH);
  services.links.hasHandler = false;

  await confirm();

  expect(getStatus()).toBe('unavailable');
});

test('reports a rejected native call as failed', async () => {
  const { services, confirm, getStatus } = createRequest({
    kind: 'flashlight',
    isOn: true,
  });
  services.deviceControls.setFlashlight = () =>
    Promise.reject(new Error('Camera in use'));

  await confirm();

  expect(getStatus()).toBe('failed');
});
