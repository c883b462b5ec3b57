import { parseManifestFiles } from '../manifestFiles';

const REPOSITORY_URL = 'https://registry.example.com/v2/library/gemma4';
const DIGEST = 'ab'.repeat(32);

function createManifest(layerTypes, digest = `sha256:${DIGEST}`) {
  return JSON.stringify({
    layers: layerTypes.map(type => ({
      mediaType: `application/vnd.ollama.image.${type}`,
      digest,
      size: 5,
    })),
  });
}

test('takes the projector and the drafter, and no other layer', () => {
  const files = parseManifestFiles(
    createManifest(['model', 'projector', 'draft', 'license']),
    `${REPOSITORY_URL}/manifests/e2b`,
    'gemma',
  );

  expect(files.map(file => file.path)).toEqual([
    'models/gemma.projector.gguf',
    'models/gemma.drafter.gguf',
  ]);
});

test.each(['manifests/e2b-it-q4_K_M', 'blobs/sha256:1234'])(
  'a layer is a blob of the repository that served %s',
  path => {
    const [file] = parseManifestFiles(
      createManifest(['draft']),
      `${REPOSITORY_URL}/${path}`,
      'gemma',
    );

    expect(file).toMatchObject({
      url: `${REPOSITORY_URL}/blobs/sha256:${DIGEST}`,
      sha256: DIGEST,
      sizeBytes: 5,
    });
  },
);

test('a digest cannot change the path of the URL', () => {
  expect(() =>
    parseManifestFiles(
      createManifest(['draft'], '../../other'),
      `${REPOSITORY_URL}/manifests/e2b`,
      'gemma',
    ),
  ).toThrow();
});
