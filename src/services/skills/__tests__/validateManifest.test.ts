import {
  captureError,
  createHttpTool,
  createManifest,
  createTool,
} from '../../../../test/helpers/skillManifests';
import { validateManifest } from '../validateManifest';

function getToolError(tool) {
  return captureError(() =>
    validateManifest(createManifest({ tools: [tool] })),
  );
}

test('accepts a card tool with only a name, a description and parameters', () => {
  expect(validateManifest(createManifest())).toEqual(createManifest());
});

test('gives a tool without parameters an empty schema', () => {
  const { tools } = validateManifest(
    createManifest({ tools: [createTool({ parameters: undefined })] }),
  );

  expect(tools[0].parameters).toEqual({
    type: 'object',
    properties: {},
    required: [],
  });
});

test('drops JSON Schema keywords that it does not support', () => {
  const parameters = {
    properties: { title: { type: 'string', pattern: '(a+)+$', $ref: '#' } },
  };

  const { tools } = validateManifest(
    createManifest({ tools: [createTool({ parameters })] }),
  );

  expect(tools[0].parameters.properties.title).toEqual({ type: 'string' });
});

test('names every tool that has no name', () => {
  const tools = [
    createTool({ name: undefined }),
    createTool(),
    createTool({ name: ' ' }),
  ];

  expect(
    captureError(() => validateManifest(createManifest({ tools }))),
  ).toMatchObject({
    code: 'skillFieldMissing',
    values: { field: 'tools[0].name, tools[2].name' },
  });
});

test('names a missing tool name when the kind is missing too', () => {
  expect(getToolError({ description: 'Show a recipe' }).values.field).toBe(
    'tools[0].name, tools[0].kind',
  );
});

test('refuses a manifest with neither tools nor instructions', () => {
  expect(
    captureError(() => validateManifest(createManifest({ tools: [] }))).values
      .field,
  ).toBe('tools[0]');
});

test('names the second of two tools with one name', () => {
  expect(
    captureError(() =>
      validateManifest(createManifest({ tools: [createTool(), createTool()] })),
    ),
  ).toMatchObject({
    code: 'skillToolNameRepeated',
    values: { field: 'tools[1].name', name: 'show_recipe' },
  });
});

test('refuses parameters that are nested 2,000 levels deep', () => {
  const title = JSON.parse(
    '{"type":"array","items":'.repeat(2000) +
      '{"type":"string"}' +
      '}'.repeat(2000),
  );

  expect(
    getToolError(createTool({ parameters: { properties: { title } } })).code,
  ).toBe('skillFieldTooDeep');
});

test.each([
  [
    'a name with a space',
    { name: 'show recipe' },
    'skillFieldInvalidName',
    'name',
  ],
  ['an unknown kind', { kind: 'script' }, 'skillFieldUnknownValue', 'kind'],
  [
    'a numeric description',
    { description: 7 },
    'skillFieldWrongType',
    'description',
  ],
  [
    'a very long description',
    { description: 'a'.repeat(1025) },
    'skillFieldTooLong',
    'description',
  ],
  [
    'an unknown parameter type',
    { parameters: { properties: { day: { type: 'date' } } } },
    'skillFieldUnknownValue',
    'parameters.properties.day.type',
  ],
  [
    'an undeclared required parameter',
    { parameters: { required: ['day'] } },
    'skillParameterUndeclared',
    'parameters.required',
  ],
  [
    'the kind http and no request',
    { kind: 'http' },
    'skillFieldMissing',
    'request',
  ],
  [
    'an unknown device action',
    { kind: 'device', action: 'take_photo' },
    'skillFieldUnknownValue',
    'action',
  ],
  [
    'parameters that lack what its action needs',
    { kind: 'device', action: 'show_map' },
    'skillFieldMissing',
    'parameters.properties.query',
  ],
  [
    'an unknown settings page',
    {
      kind: 'device',
      action: 'open_settings',
      arguments: { page: 'factoryReset' },
    },
    'skillFieldInvalid',
    'arguments',
  ],
])('refuses a tool with %s', (_description, changes, code, field) => {
  expect(getToolError(createTool(changes))).toMatchObject({
    code,
    values: { field: `tools[0].${field}` },
  });
});

test.each([
  'http://api.example/{title}',
  'https://{title}.example/',
  'https://api.example{title}',
  'https://api.example:{title}/',
  'https://good.example@evil.example/',
  'https://good.example\\@evil.example/',
  'https:///{title}',
  '{title}',
])('refuses the request URL %s', url => {
  expect(getToolError(createHttpTool(url))).toMatchObject({
    code: 'skillRequestUrlInvalid',
    values: { field: 'tools[0].request.url' },
  });
});

test('refuses a placeholder that names no parameter', () => {
  expect(
    getToolError(createHttpTool('https://api.example/{dish}')).values,
  ).toEqual({ field: 'tools[0].request.url', name: 'dish' });
});

test.each([
  { Host: 'evil.example' },
  { Accept: 'a\r\nCookie: b' },
  { 'X-Title': '{title}' },
])('refuses the headers %j', headers => {
  expect(
    getToolError(createHttpTool('https://api.example/', { headers })).code,
  ).toBe('skillHeaderInvalid');
});

test('refuses a body on a GET request', () => {
  expect(
    getToolError(createHttpTool('https://api.example/', { body: {} })).code,
  ).toBe('skillBodyNeedsPost');
});

test('refuses a body that is nested 30,000 levels deep', () => {
  const body = JSON.parse('['.repeat(30_000) + ']'.repeat(30_000));

  expect(
    getToolError(
      createHttpTool('https://api.example/', { method: 'POST', body }),
    ).code,
  ).toBe('skillFieldTooDeep');
});
