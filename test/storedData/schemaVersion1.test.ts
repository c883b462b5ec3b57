import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { toolPayloadSchema } from '../../src/types/toolPayload';
import { startRuntime } from '../helpers/testRuntime';
import { createTestServices } from '../helpers/testServices';
import fixture from './schemaVersion1.json';

const CONVERSATION_TASKS = ['chat', 'image', 'skills'];

/** Starts the app on the fixture. A string in it is stored as it is, any other value as JSON. */
function openFixture() {
  const entries = Object.entries(fixture).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  const storage = createMemoryStorage(Object.fromEntries(entries));
  const { stores, context } = startRuntime(createTestServices({ storage }));
  return { context, getState: name => stores[name].getState() };
}

/** Oldest first. */
function getRecords(collectionName) {
  return fixture[`index/${collectionName}`].map(
    id => fixture[`${collectionName}/${id}`],
  );
}

test.each(CONVERSATION_TASKS)('opens the %s conversation whole', task => {
  const { getState } = openFixture();
  const [conversation] = getRecords(`conversation/${task}`);

  getState(`${task}Conversation`).openConversation(conversation.id);

  expect(getState(`${task}Conversation`)).toMatchObject({
    conversation,
    messages: getRecords(`message/${conversation.id}`),
    draft: fixture[`draft/${task}/${conversation.id}`] ?? '',
  });
});

test('reads the card of every tool message', () => {
  const [{ id }] = getRecords('conversation/skills');
  const payloads = getRecords(`message/${id}`).flatMap(
    message => message.toolPayload ?? [],
  );

  expect(
    payloads.map(payload => toolPayloadSchema.parse(payload)),
  ).toMatchObject(payloads);
});

test('opens the draft of a new conversation', () => {
  expect(openFixture().getState('chatConversation').draft).toBe(
    fixture['draft/chat/new'],
  );
});

test('opens a photo without a question', () => {
  expect(openFixture().getState('imageConversation').imageUri).toBe(
    fixture['pendingImage/image'].imageUri,
  );
});

test('opens the models and the refreshed catalog', () => {
  expect(openFixture().getState('models')).toMatchObject({
    models: getRecords('model'),
    catalogRefreshedAt: fixture.catalog.refreshedAt,
  });
});

test('opens the skills with their switches and allowed domains', () => {
  const skills = openFixture().getState('skills').loadSkills();

  expect(skills.filter(skill => skill.source === 'url')).toMatchObject(
    getRecords('skill'),
  );
  expect(skills.filter(skill => !skill.enabled).map(skill => skill.id)).toEqual(
    fixture.disabledBuiltInSkills,
  );
});

test('opens the transcripts and the chosen language', () => {
  const { getState } = openFixture();

  getState('transcripts').loadTranscripts(1);

  expect(getState('transcripts')).toMatchObject({
    transcripts: getRecords('transcript'),
    options: fixture.scribeOptions,
  });
});

test("opens Prompt Lab's runs and draft", () => {
  const { getState } = openFixture();

  getState('promptLab').loadMoreRuns();

  expect(getState('promptLab')).toMatchObject({
    runs: getRecords('promptRun'),
    draft: fixture.promptDraft,
  });
});

test("opens Benchmark's runs and setup", () => {
  const { getState } = openFixture();

  getState('benchmark').loadMoreRuns();

  expect(getState('benchmark')).toMatchObject({
    runs: getRecords('benchmarkRun'),
    summaries: fixture.benchmarkSummaries,
    config: fixture.benchmarkConfig,
  });
});

test('opens the garden', () => {
  expect(openFixture().getState('garden').garden).toMatchObject(fixture.garden);
});

test('opens the settings', () => {
  expect(openFixture().getState('settings')).toMatchObject(fixture.settings);
});

test('opens the network log', () => {
  const { getState } = openFixture();

  getState('networkLog').watchEntries();

  expect(getState('networkLog').entries).toMatchObject(
    getRecords('networkLog').reverse(),
  );
});

test('reads the marker of an interrupted load', () => {
  expect(openFixture().getState('session').interruptedLoad).toMatchObject(
    fixture.loadMarker,
  );
});

test('counts the cache files toward their size cap', () => {
  expect(openFixture().context.promptCache.getSizeBytes()).toBe(
    fixture.promptCache.reduce((sum, entry) => sum + entry.sizeBytes, 0),
  );
});
