import { pathToFileURL } from 'node:url';
import { createWavFile } from '../../dev/standIns/wavFiles';
import { completionLog } from './harness/completionLog';
import { startEngineRuntime } from './harness/engineApp';
import { getScriptedModelPath, getTestModelPath } from './models/testModels';

test('transcribes a 70 s recording in three chunks, on a model with a drafter', async () => {
  const { stores, services } = await startEngineRuntime({
    weights: getScriptedModelPath({ reply: 'Spoken words.' }),
    drafter: getTestModelPath('drafter'),
    projector: getTestModelPath('projector'),
  });
  const { fileSystem, pickers } = services;
  await fileSystem.writeBytes('memo.wav', createWavFile({ durationSec: 70 }));
  pickers.queueResult({
    uri: pathToFileURL(fileSystem.getAbsolutePath('memo.wav')).href,
    name: 'memo.wav',
    sizeBytes: null,
  });

  await stores.transcripts.getState().pickRecording();

  const [{ id, text }] = stores.transcripts.getState().transcripts;
  expect(stores.session.getState().session).toMatchObject({
    isMtpEnabled: true,
  });
  expect(
    completionLog.entries.flatMap(entry => entry.params.media_paths ?? []),
  ).toEqual(
    [0, 1, 2].map(index => expect.stringContaining(`${id}-${index}.wav`)),
  );
  expect(text).toBe('Spoken words. Spoken words. Spoken words.');
});
