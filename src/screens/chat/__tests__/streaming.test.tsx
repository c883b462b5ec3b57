import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, Text, View } from 'react-native';
import {
  completeTurn,
  enterText,
  pressButton,
  startManualReply,
} from '../../../../test/helpers/chatActions';
import { actAndFlush, renderTask } from '../../../../test/helpers/renderApp';

const BATCH_WAIT_MS = 200;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function streamText(reply, text, channel = 'text') {
  await actAndFlush(() =>
    reply
      .emitTokens([text], channel)
      .then(() => jest.advanceTimersByTimeAsync(BATCH_WAIT_MS)),
  );
}

/** Counts the renders of every Text and View in the app during `action`. */
async function countRenders(action) {
  const spies = [Text, View].map(component =>
    jest.spyOn(component.prototype, 'render'),
  );
  await action();
  const renderCount = spies.reduce(
    (sum, spy) => sum + spy.mock.calls.length,
    0,
  );
  spies.forEach(spy => spy.mockRestore());
  return renderCount;
}

function createParagraphs(count) {
  return 'A finished paragraph.\n\n'.repeat(count);
}

describe('the render count of an update', () => {
  async function measureUpdate({
    turnCount = 0,
    reasoningParagraphCount = 1,
    textParagraphCount = 1,
    channel = 'text',
  }) {
    const app = await renderTask('AI Chat');
    await app.user.press(screen.getByRole('switch', { name: 'Thinking' }));
    for (let index = 0; index < turnCount; index += 1) {
      await completeTurn(app, `Question ${index}`, `Answer ${index}`);
    }
    const reply = await startManualReply(app);
    await streamText(
      reply,
      `${createParagraphs(reasoningParagraphCount)}Open`,
      'reasoning',
    );
    if (channel === 'text') {
      await streamText(reply, `${createParagraphs(textParagraphCount)}Open`);
    }
    const renderCount = await countRenders(() =>
      streamText(reply, ' paragraph', channel),
    );
    expect(screen.getByText('Open paragraph')).toBeOnTheScreen();
    screen.unmount();
    return renderCount;
  }

  test('does not grow with the conversation', async () => {
    expect(await measureUpdate({ turnCount: 3 })).toBe(
      await measureUpdate({ turnCount: 0 }),
    );
  });

  test('does not grow with the reply', async () => {
    expect(await measureUpdate({ textParagraphCount: 100 })).toBe(
      await measureUpdate({ textParagraphCount: 10 }),
    );
  });

  test('does not grow with the reasoning', async () => {
    expect(
      await measureUpdate({
        channel: 'reasoning',
        reasoningParagraphCount: 100,
      }),
    ).toBe(
      await measureUpdate({
        channel: 'reasoning',
        reasoningParagraphCount: 10,
      }),
    );
  });
});

test('an update renders no text outside the live paragraph', async () => {
  const app = await renderTask('AI Chat');
  await completeTurn(app, 'Hello', 'Hi.');
  const reply = await startManualReply(app);
  await streamText(reply, `${createParagraphs(3)}Open`);
  const renderSpy = jest.spyOn(Text.prototype, 'render');

  await streamText(reply, ' paragraph');

  const renderedTexts = new Set(renderSpy.mock.contexts);
  renderSpy.mockRestore();
  expect(screen.getByText('Open paragraph')).toBeOnTheScreen();
  expect(renderedTexts.size).toBe(1);
});

test('the render count of a keystroke does not grow with the conversation', async () => {
  const app = await renderTask('AI Chat');
  const emptyRenderCount = await countRenders(() => enterText('Message', 'a'));
  await completeTurn(app, 'Hello', 'Hi.');

  expect(await countRenders(() => enterText('Message', 'a'))).toBe(
    emptyRenderCount,
  );
});

describe('while a reply grows', () => {
  const VIEWPORT_HEIGHT = 600;
  const scrollToEnd = ScrollView.prototype.scrollToEnd;

  function scrollList(offset, width = 400) {
    fireEvent.scroll(screen.getByLabelText('Conversation'), {
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { width, height: 2000 },
        layoutMeasurement: { width, height: VIEWPORT_HEIGHT },
      },
    });
  }

  async function growContent() {
    await actAndFlush(() => jest.advanceTimersByTimeAsync(BATCH_WAIT_MS));
    scrollToEnd.mockClear();
    fireEvent(
      screen.getByLabelText('Conversation'),
      'contentSizeChange',
      400,
      2100,
    );
    await actAndFlush(() => jest.advanceTimersByTimeAsync(BATCH_WAIT_MS));
  }

  async function renderAtEnd() {
    const app = await renderTask('AI Chat');
    await streamText(await startManualReply(app), 'One');
    scrollList(2000 - VIEWPORT_HEIGHT);
    return app;
  }

  test('a list at its end follows it', async () => {
    await renderAtEnd();

    await growContent();

    expect(scrollToEnd).toHaveBeenCalled();
  });

  test('a list that was scrolled up stays', async () => {
    await renderAtEnd();
    scrollList(800);

    await growContent();

    expect(scrollToEnd).not.toHaveBeenCalled();
  });

  test('a list whose offset a rotation lowered still follows it', async () => {
    await renderAtEnd();
    scrollList(800, 700);

    await growContent();

    expect(scrollToEnd).toHaveBeenCalled();
  });

  test('the jump button makes the list follow again', async () => {
    const { user } = await renderAtEnd();
    scrollList(800);

    await pressButton(user, 'Jump to latest');
    await growContent();

    expect(scrollToEnd).toHaveBeenCalled();
  });
});
