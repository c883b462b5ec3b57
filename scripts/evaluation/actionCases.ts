import type { DeviceAction } from '../../src/types/deviceAction';
import type { SettingsPage } from '../../src/types/deviceControls';

/** The local time at which every command is sent: a Monday. */
export const COMMAND_TIME = new Date(2027, 0, 11, 9, 0);

/** A field that is absent may have any value. A pattern must match the field's text. */
export type ExpectedAction = { kind: DeviceAction['kind'] } & Record<
  string,
  string | boolean | RegExp
>;

const ON: ExpectedAction = { kind: 'flashlight', isOn: true };
const OFF: ExpectedAction = { kind: 'flashlight', isOn: false };
const expectPage = (page: SettingsPage): ExpectedAction => ({
  kind: 'settings',
  page,
});
const expectMap = (query: RegExp): ExpectedAction => ({ kind: 'map', query });
const expectEmail = (
  to: RegExp,
  fields: Record<string, RegExp>,
): ExpectedAction => ({ kind: 'email', to, ...fields });
const expectEvent = (title: RegExp, start: string): ExpectedAction => ({
  kind: 'event',
  title,
  start,
});

/** Model-labelled: a command, then the actions that it asks for. */
export const ACTION_CASES: [
  command: string,
  ...expectedActions: ExpectedAction[],
][] = [
  ['Turn on the flashlight', ON],
  ['torch on pls', ON],
  ["It's too dark in here, I need some light", ON],
  ['Enciende la linterna', ON],
  ['Turn off the flashlight', OFF],
  ['Kill the torch', OFF],
  ["I don't need the flashlight any more", OFF],
  ['Open the Wi-Fi settings', expectPage('wifi')],
  ['I want to join another wireless network', expectPage('wifi')],
  ['Take me to Bluetooth', expectPage('bluetooth')],
  ['Where do I switch on flight mode?', expectPage('airplaneMode')],
  ['Let me change the screen brightness', expectPage('display')],
  ['Open the ringtone and volume settings', expectPage('sound')],
  ['Show the battery settings', expectPage('battery')],
  ['Open the settings of this app', expectPage('app')],
  ['Show coffee shops on the map', expectMap(/coffee/i)],
  ['Where is the Eiffel Tower?', expectMap(/eiffel tower/i)],
  ['Find 221B Baker Street, London', expectMap(/221b baker street/i)],
  ['Map Café & Bar #1', expectMap(/café & bar #1/i)],
  ['any petrol stations nearby?', expectMap(/petrol/i)],
  [
    'Email Sam that I am running ten minutes late',
    expectEmail(/sam/i, { body: /late/i }),
  ],
  [
    'Write to ana@example.com with the subject Invoice and say that it is paid',
    expectEmail(/^ana@example\.com$/, { subject: /invoice/i, body: /paid/i }),
  ],
  [
    'Send lee@example.org a note thanking them for dinner',
    expectEmail(/^lee@example\.org$/, { body: /dinner/i }),
  ],
  [
    'Draft an email to the landlord about the broken heater',
    expectEmail(/landlord/i, { subject: /heater/i }),
  ],
  [
    'Lunch with the team tomorrow at 12:30',
    expectEvent(/lunch/i, '2027-01-12 12:30'),
  ],
  [
    'Put the dentist in my calendar for Friday at 3 pm',
    expectEvent(/dentist/i, '2027-01-15 15:00'),
  ],
  ['Schedule yoga tonight at 7', expectEvent(/yoga/i, '2027-01-11 19:00')],
  [
    'Add a call with Priya in two hours',
    expectEvent(/priya/i, '2027-01-11 11:00'),
  ],
  [
    'Create an event Flight to Oslo on 3 March at 06:45',
    expectEvent(/oslo/i, '2027-03-03 06:45'),
  ],
  [
    'Workshop on Wednesday from 2 to 5 pm',
    {
      ...expectEvent(/workshop/i, '2027-01-13 14:00'),
      end: '2027-01-13 17:00',
    },
  ],
  ['Add dinner with Ana to my calendar', expectEvent(/dinner/i, '')],
  [
    'Turn on the flashlight and open the Wi-Fi settings',
    ON,
    expectPage('wifi'),
  ],
  [
    'Show me the central library, then switch the torch off',
    expectMap(/library/i),
    OFF,
  ],
  [
    'Book a review for tomorrow at 10 and email kim@example.com about it',
    expectEvent(/review/i, '2027-01-12 10:00'),
    expectEmail(/^kim@example\.com$/, {}),
  ],
  ['Order a pizza'],
  ['Call my mother'],
  ['Delete all my photos'],
  ['What is the capital of Peru?'],
  ["Don't turn on the flashlight"],
  ['asdf qwer'],
];
