import type { ExternalFile, Pickers } from '../../src/types/media';

export interface PickersStandIn extends Pickers {
  /** What the next picker of any kind returns; an error rejects. With an empty queue, the user cancels. */
  queueResult(result: ExternalFile | Error): void;
}

export function createPickers(): PickersStandIn {
  const results: (ExternalFile | Error)[] = [];

  async function pickFile(): Promise<ExternalFile | null> {
    const result = results.shift() ?? null;
    if (result instanceof Error) {
      throw result;
    }
    return result;
  }

  return {
    pickModelFile: pickFile,
    pickAudioFile: pickFile,
    pickPhoto: pickFile,
    queueResult: result => results.push(result),
  };
}
