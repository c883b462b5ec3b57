import { createRedirect } from '../../../../dev/hosts/hostHandler';
import weather from '../../../../docs/examples/weather.json';
import {
  createHttpTool,
  createManifest,
} from '../../../../test/helpers/skillManifests';
import {
  listRequestedHosts,
  serveUrl,
  startSkillRuntime,
} from '../../../../test/helpers/skillRuntime';
import { flushPromises } from '../../../../test/helpers/testRuntime';

const FORECAST_URL = 'https://weather.example/v1/forecast/Oslo';

afterEach(() => jest.useRealTimers());

async function requestForecast(response, ...otherManifests) {
  const runtime = await startSkillRuntime(weather, ...otherManifests);
  if (response) {
    serveUrl(runtime.services, FORECAST_URL, response);
  }
  await runtime.callTool('get_forecast', { city: 'Oslo' });
  return {
    ...runtime,
    getAskedHost: () =>
      runtime.getSkills().approvals[runtime.getToolMessage().id]?.request.host,
    answer(status) {
      runtime.getSkills().answerConsent(runtime.getToolMessage().id, status);
      return flushPromises();
    },
  };
}

describe('consent', () => {
  test('sends nothing while the question is open', async () => {
    const { services, getAskedHost } = await requestForecast();

    expect(getAskedHost()).toBe('weather.example');
    expect(services.transport.requests).toEqual([]);
  });

  test('gives the model the response once the domain is allowed', async () => {
    const { answer, getToolMessage } = await requestForecast();

    await answer('allowed');

    expect(JSON.parse(getToolMessage().text)).toMatchObject({ city: 'Oslo' });
  });

  test('lets the model answer without the tool when the domain is refused', async () => {
    const { services, answer, getConversation } = await requestForecast();

    await answer('denied');

    expect(services.transport.requests).toEqual([]);
    expect(getConversation().messages.at(-1).text).toBe('Answer');
  });

  test('asks only once', async () => {
    const { answer, callTool, getToolMessage } = await requestForecast();
    await answer('allowed');

    await callTool('get_forecast', { city: 'Rome' });

    expect(getToolMessage().text).toContain('Rome');
  });

  test('asks again after a revocation', async () => {
    const { skill, answer, callTool, getSkills, getAskedHost } =
      await requestForecast();
    await answer('allowed');

    getSkills().revokeDomain(skill.id, 'weather.example');
    await callTool('get_forecast', { city: 'Rome' });

    expect(getAskedHost()).toBe('weather.example');
  });

  test('asks again for another skill on the same domain', async () => {
    const otherManifest = createManifest({
      tools: [createHttpTool('https://weather.example/{title}')],
    });
    const { answer, callTool, getAskedHost } = await requestForecast(
      undefined,
      otherManifest,
    );
    await answer('allowed');

    await callTool('find_recipe', { title: 'Soup' });

    expect(getAskedHost()).toBe('weather.example');
  });

  test('does not time out while the user decides', async () => {
    jest.useFakeTimers();
    const { answer, getToolMessage } = await requestForecast();

    await jest.advanceTimersByTimeAsync(60_000);
    await answer('allowed');

    expect(getToolMessage().status).toBe('done');
  });

  test('sends nothing for a skill that was removed while the question was open', async () => {
    const { services, skill, answer, getSkills } = await requestForecast();

    getSkills().removeSkill(skill.id);
    await answer('allowed');

    expect(services.transport.requests).toEqual([]);
  });

  test('withdraws the question on stop', async () => {
    const { getConversation, getSkills } = await requestForecast();

    getConversation().stopReply();
    await flushPromises();

    expect(getSkills().approvals).toEqual({});
  });
});

describe('redirects', () => {
  test('asks before it follows a redirect to another domain', async () => {
    const { services, answer, getAskedHost } = await requestForecast(
      createRedirect('https://other.example/'),
    );

    await answer('allowed');

    expect(getAskedHost()).toBe('other.example');
    expect(listRequestedHosts(services)).toEqual(['weather.example']);
  });

  test.each([
    ['http://weather.example/', 'insecureUrl'],
    ['https://weather.example@evil.example/', 'urlWithCredentials'],
  ])('does not follow a redirect to %s', async (location, code) => {
    const { services, answer, getToolMessage } = await requestForecast(
      createRedirect(location),
    );

    await answer('allowed');

    expect(getToolMessage().toolPayload.error.code).toBe(code);
    expect(services.transport.requests).toHaveLength(1);
  });
});

describe('response', () => {
  test('aborts a pending request on stop, and generates nothing more', async () => {
    const { services, engine, answer, getConversation, getToolMessage } =
      await requestForecast({ status: 200, ending: 'stall' });
    await answer('allowed');

    getConversation().stopReply();
    await flushPromises();

    expect(services.transport.requests[0].signal.aborted).toBe(true);
    expect(getToolMessage().status).toBe('stopped');
    expect(engine.requests).toHaveLength(1);
  });

  test('times out after 15 s', async () => {
    jest.useFakeTimers();
    const { answer, getToolMessage } = await requestForecast({
      status: 200,
      ending: 'stall',
    });
    await answer('allowed');

    await jest.advanceTimersByTimeAsync(15_000);

    expect(getToolMessage().toolPayload.error.code).toBe('requestTimeout');
  });

  test('cuts a result of 20,000 characters and still answers', async () => {
    const { engine, answer, getConversation } = await requestForecast({
      status: 200,
      body: 'rain '.repeat(4000),
    });

    await answer('allowed');

    expect(engine.requests[1].prompt.messages.at(-1).text.length).toBeLessThan(
      10_000,
    );
    expect(getConversation().messages.at(-1)).toMatchObject({
      text: 'Answer',
      status: 'done',
    });
  });

  test('removes the indentation of JSON without rounding its numbers', async () => {
    const body = '{\n  "id": 12345678901234567890\n}';
    const { answer, getToolMessage } = await requestForecast({
      status: 200,
      headers: { 'content-type': 'application/json' },
      body,
    });

    await answer('allowed');

    expect(getToolMessage().text).toBe('{"id": 12345678901234567890}');
  });

  test.each([
    ['responseTooLarge', { status: 200, body: 'a'.repeat(256_001) }],
    ['httpError', { status: 500 }],
    ['toolResponseNotText', { status: 200, body: new Uint8Array([137, 0, 1]) }],
  ])('fails with %s', async (code, response) => {
    const { answer, getToolMessage } = await requestForecast(response);

    await answer('allowed');

    expect(getToolMessage()).toMatchObject({
      status: 'error',
      toolPayload: { error: { code } },
    });
  });
});

test('posts a JSON body', async () => {
  const tool = createHttpTool('https://api.example/', {
    method: 'POST',
    body: { dish: '{title}' },
  });
  const { services, callTool, getSkills, getToolMessage } =
    await startSkillRuntime(createManifest({ tools: [tool] }));

  await callTool('find_recipe', { title: 'Crème "brûlée"' });
  getSkills().answerConsent(getToolMessage().id, 'allowed');
  await flushPromises();

  expect(services.transport.requests).toMatchObject([
    { method: 'POST', body: '{"dish":"Crème \\"brûlée\\""}' },
  ]);
});
