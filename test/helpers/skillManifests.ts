export function createTool(changes = {}) {
  return {
    name: 'show_recipe',
    description: 'Show a recipe',
    kind: 'card',
    parameters: {
      type: 'object',
      properties: { title: { type: 'string' } },
      required: ['title'],
    },
    ...changes,
  };
}

export function createManifest(changes = {}) {
  return {
    name: 'Recipe card',
    description: 'Shows a recipe',
    version: '1.0.0',
    tools: [createTool()],
    ...changes,
  };
}

export function createHttpTool(url, requestChanges = {}) {
  return createTool({
    name: 'find_recipe',
    kind: 'http',
    request: { url, ...requestChanges },
  });
}

export function captureError(action) {
  try {
    action();
  } catch (error) {
    return error;
  }
  throw new Error('Expected action to throw');
}
