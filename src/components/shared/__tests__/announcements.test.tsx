import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { NoticePanel } from '../NoticePanel';
import { TextField } from '../TextField';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('a field error is announced once on iOS', () => {
  render(<TextField label="Title" value="" error="Enter a title." />).rerender(
    <TextField label="Title" value=" " error="Enter a title." />,
  );

  expect(announce.mock.calls).toEqual([['Enter a title.']]);
});

test('an error panel is announced with its title on iOS', () => {
  render(<NoticePanel kind="error" title="Not saved" message="Try again." />);

  expect(announce.mock.calls).toEqual([['Not saved. Try again.']]);
});

test('an informational panel is not announced', () => {
  render(<NoticePanel message="Models run on this phone." />);

  expect(announce).not.toHaveBeenCalled();
});
