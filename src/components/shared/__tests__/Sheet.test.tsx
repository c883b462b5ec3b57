import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { createI18n } from '../../../i18n/createI18n';
import { OptionSheet } from '../OptionSheet';
import { Sheet } from '../Sheet';

const translator = createI18n();

function I18nWrapper({ children }) {
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}

function InitiallyOpen({ component: Component = Sheet, ...props }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Component
      title="Details"
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      {...props}
    />
  );
}

function renderWithI18n(element) {
  return render(element, { wrapper: I18nWrapper });
}

/** Returns a function that presses the back button, which reaches the newest listener. */
function mockAndroidBackButton() {
  const listeners = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_event, listener) => {
      listeners.push(listener);
      return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
    });
  return () => {
    let isHandled;
    act(() => {
      isHandled = listeners.at(-1)?.() ?? false;
    });
    return isHandled;
  };
}

afterEach(() => jest.restoreAllMocks());

test('the close button closes the sheet', async () => {
  renderWithI18n(<InitiallyOpen />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Details')).not.toBeOnTheScreen();
});

test('a closed sheet opens again', () => {
  const createSheet = isOpen => (
    <Sheet title="Details" isOpen={isOpen} onClose={() => {}} />
  );
  renderWithI18n(createSheet(true));
  screen.rerender(createSheet(false));

  screen.rerender(createSheet(true));

  expect(screen.getByRole('heading', { name: 'Details' })).toBeOnTheScreen();
});

test("Android's back button closes only the topmost sheet", () => {
  const pressBack = mockAndroidBackButton();
  renderWithI18n(
    <>
      <InitiallyOpen title="Lower" />
      <InitiallyOpen title="Upper" />
    </>,
  );

  pressBack();

  expect(screen.getByRole('heading')).toHaveTextContent('Lower');
});

test("Android's back button reaches the navigator once the sheet is closed", () => {
  const pressBack = mockAndroidBackButton();
  renderWithI18n(<InitiallyOpen />);

  expect([pressBack(), pressBack()]).toEqual([true, false]);
});

test('a menu reports its choice once', async () => {
  const onSelect = jest.fn();
  renderWithI18n(
    <InitiallyOpen
      component={OptionSheet}
      options={[{ value: 'rename', label: 'Rename' }]}
      onSelect={onSelect}
    />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Rename' }));

  expect(onSelect.mock.calls).toEqual([['rename']]);
});
