import { createStandIns, type StandIns } from '../standIns/createStandIns';
import { createGgufBytes } from '../standIns/gguf';
import { createWavFile } from '../standIns/wavFiles';
import { drawPhoto, getPhotoBytes } from './photo';

const MICROPHONE_BUFFER_MS = 100;

const IMPORTED_MODEL = createGgufBytes({
  'general.architecture': 'llama',
  'general.name': 'Sprout 1B Instruct',
  'llama.context_length': 8192,
  'llama.block_count': 16,
  'llama.embedding_length': 2048,
  'tokenizer.chat_template': '{{ messages }}',
});

/** Each picker returns a queued result, or else a generated file. */
function addPickerDefaults({ pickers, fileSystem }: StandIns): void {
  const { pickPhoto, pickAudioFile, pickModelFile } = pickers;
  pickers.pickPhoto = async () =>
    (await pickPhoto()) ??
    fileSystem.addExternalFile('Windowsill.jpg', getPhotoBytes());
  pickers.pickAudioFile = async () =>
    (await pickAudioFile()) ??
    fileSystem.addExternalFile(
      'Voice memo.wav',
      createWavFile({ durationSec: 70 }),
    );
  pickers.pickModelFile = async () =>
    (await pickModelFile()) ??
    fileSystem.addExternalFile(
      'sprout-1b-instruct.gguf',
      IMPORTED_MODEL,
      770e6,
    );
}

function addRealisticTiming({ engine, transport, recorder }: StandIns): void {
  engine.delays = {
    loadMs: 1500,
    firstTokenMs: 250,
    tokenMs: 35,
    benchmarkMs: 1200,
  };
  transport.bytesPerSec = 400e6;
  setInterval(
    () => recorder.emitAudio(MICROPHONE_BUFFER_MS / 1000),
    MICROPHONE_BUFFER_MS,
  );
}

/** With `isInstant`, nothing has a delay and the microphone delivers only what a test emits. */
export function createPreviewServices(
  serverUrl: string,
  isInstant: boolean,
): StandIns {
  const services = createStandIns({ serverUrl });
  services.camera.getPhoto = getPhotoBytes;
  services.camera.renderScene = () => (
    <img
      alt=""
      src={drawPhoto()}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
      }}
    />
  );
  addPickerDefaults(services);
  if (!isInstant) {
    addRealisticTiming(services);
  }
  return services;
}
