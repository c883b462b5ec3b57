import { createWavFile } from '../../dev/standIns/wavFiles';
import {
  flushPromises,
  startRuntimeWithModel,
  type ModelSetup,
  type TestRuntime,
} from './testRuntime';

/** Makes the next file picker return a generated WAV file. */
export function queueWavFile(
  { pickers, fileSystem },
  options,
  name = 'Memo.wav',
) {
  pickers.queueResult(fileSystem.addExternalFile(name, createWavFile(options)));
}

/** Adds shortcuts for the transcript store to a runtime. */
export function addScribeControls(runtime: TestRuntime) {
  const getState = runtime.stores.transcripts.getState;
  return {
    ...runtime,
    getState,
    getTranscript: () => getState().transcripts[0],
    /** Resolves when the microphone is on and has delivered `durationSec`. */
    async recordSpeech(
      durationSec: number,
      getSample?: (timeSec: number) => number,
    ) {
      void getState().startRecording();
      await flushPromises();
      runtime.services.recorder.emitAudio(durationSec, getSample);
      await flushPromises();
    },
    /** Resolves when the work has ended or waits for a held call. */
    async pickWavFile(options, name?: string) {
      queueWavFile(runtime.services, options, name);
      void getState().pickRecording();
      await flushPromises();
    },
  };
}

export async function startScribe(setup?: ModelSetup) {
  const runtime = await startRuntimeWithModel(setup);
  return { ...addScribeControls(runtime), model: runtime.model };
}
