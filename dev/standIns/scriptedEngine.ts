import type {
  BenchmarkRequest,
  BenchmarkSample,
  EngineLoadOptions,
  GenerationOutput,
  GenerationRequest,
  InferenceEngine,
  Prompt,
  ToolCall,
} from '../../src/types/engine';
import { subscribeToAbort, waitForTimeout } from '../../src/utils/abort';
import type { ReplyScript, ScriptedReply } from '../replies/replyScript';
import { createBenchmarkSample } from './benchmarkSample';
import { createDeferred, type Deferred } from './deferred';
import { readGgufHeader } from './gguf';
import type { MemoryFileSystem } from './memoryFileSystem';
import { createReplyStream, playReply, type ReplyStream } from './replyStream';
import { countPromptTokens } from './tokens';

export type EngineMethod = Exclude<
  keyof InferenceEngine,
  'stop' | 'readModelHeader'
>;

/** Feeds one reply by hand. Each method waits until its generation has started. */
export interface ManualReply {
  emitTokens(tokens: string[], channel?: keyof GenerationOutput): Promise<void>;
  finish(toolCall?: ToolCall): Promise<void>;
  fail(error?: Error): Promise<void>;
}

export interface ScriptedEngine extends InferenceEngine {
  /** All 0 by default; assign to change them. */
  delays: {
    loadMs: number;
    firstTokenMs: number;
    tokenMs: number;
    benchmarkMs: number;
  };
  /** They answer when no reply is queued. */
  scripts: ReplyScript[];
  /** Results of the next benchmark runs; a plausible one is computed when empty. */
  benchmarkSamples: BenchmarkSample[];
  /** Null while no model is in memory. */
  loadedOptions: EngineLoadOptions | null;
  calls: EngineMethod[];
  loads: EngineLoadOptions[];
  requests: GenerationRequest[];
  prefills: Prompt[];
  benchmarks: BenchmarkRequest[];
  queueReply(...replies: (string | ScriptedReply)[]): void;
  queueManualReply(): ManualReply;
  /** The next call of `method` waits until the result is resolved or rejected, or until `stop` ends it. */
  holdNext(method: EngineMethod): Deferred;
  failNext(method: EngineMethod, error?: Error): void;
}

const STOPPABLE_METHODS: EngineMethod[] = ['generate', 'prefill', 'benchmark'];
const LOAD_STEP_COUNT = 20;
const CACHE_CONTENT = 'KV cache';

/** Replaces llama.rn, and throws wherever the real engine would crash or misbehave. */
export function createScriptedEngine(
  fileSystem: Pick<
    MemoryFileSystem,
    'getRelativePath' | 'readBytes' | 'writeBytes'
  >,
  scripts: ReplyScript[] = [],
): ScriptedEngine {
  const replies: (ScriptedReply | Deferred<ReplyStream>)[] = [];
  const holds: { method: EngineMethod; heldCall: Deferred }[] = [];
  let runningCall: { method: EngineMethod; stop: AbortController } | null =
    null;
  let hasProjector = false;

  function readFile(absolutePath: string): Promise<Uint8Array> {
    return fileSystem.readBytes(fileSystem.getRelativePath(absolutePath));
  }

  function getLoadedOptions(): EngineLoadOptions {
    if (engine.loadedOptions === null) {
      throw new Error(`${runningCall?.method} was called with no model loaded`);
    }
    return engine.loadedOptions;
  }

  async function checkPrompt(prompt: Prompt): Promise<void> {
    getLoadedOptions();
    for (const message of prompt.kind === 'chat' ? prompt.messages : []) {
      if (message.role === 'user' && message.media) {
        if (!hasProjector) {
          throw new Error('The prompt has media, but no projector is loaded');
        }
        await readFile(message.media.path);
      }
    }
  }

  async function runCall<Result>(
    method: EngineMethod,
    run: (stopSignal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    if (runningCall !== null) {
      throw new Error(
        `Context is busy: ${method} overlaps ${runningCall.method}`,
      );
    }
    const stop = new AbortController();
    runningCall = { method, stop };
    engine.calls.push(method);
    try {
      const holdIndex = holds.findIndex(hold => hold.method === method);
      if (holdIndex >= 0) {
        const { heldCall } = holds.splice(holdIndex, 1)[0]!;
        subscribeToAbort(stop.signal, () => heldCall.resolve());
        await heldCall.promise;
      }
      return await run(stop.signal);
    } finally {
      runningCall = null;
    }
  }

  async function waitForDelay(
    delayMs: number,
    signal?: AbortSignal,
  ): Promise<void> {
    if (delayMs > 0) {
      await waitForTimeout(delayMs, signal);
    }
  }

  function findScriptedReply(request: GenerationRequest): ScriptedReply {
    for (const script of engine.scripts) {
      const reply = script(request);
      if (reply !== undefined) {
        return reply;
      }
    }
    return { text: 'This is a scripted reply.' };
  }

  const engine: ScriptedEngine = {
    delays: { loadMs: 0, firstTokenMs: 0, tokenMs: 0, benchmarkMs: 0 },
    scripts,
    benchmarkSamples: [],
    loadedOptions: null,
    calls: [],
    loads: [],
    requests: [],
    prefills: [],
    benchmarks: [],

    queueReply(...newReplies) {
      replies.push(
        ...newReplies.map(reply =>
          typeof reply === 'string' ? { text: reply } : reply,
        ),
      );
    },
    queueManualReply() {
      const start = createDeferred<ReplyStream>();
      replies.push(start);
      return {
        emitTokens: (tokens, channel = 'text') =>
          start.promise.then(stream =>
            tokens.forEach(token => stream.emitToken(token, channel)),
          ),
        finish: toolCall =>
          start.promise.then(stream => stream.finish(toolCall)),
        fail: (error = new Error('Scripted generation failure')) =>
          start.promise.then(stream => stream.fail(error)),
      };
    },
    holdNext(method) {
      const heldCall = createDeferred();
      holds.push({ method, heldCall });
      return heldCall;
    },
    failNext: (method, error = new Error(`Scripted ${method} failure`)) =>
      engine.holdNext(method).reject(error),

    readModelHeader: async path => readGgufHeader(await readFile(path)),
    load(options, onProgress) {
      engine.loads.push(options);
      return runCall('load', async () => {
        if (engine.loadedOptions !== null) {
          throw new Error(
            `load was called without unloading weightsPath=${engine.loadedOptions.weightsPath}`,
          );
        }
        await readFile(options.weightsPath);
        for (let step = 1; step <= LOAD_STEP_COUNT; step += 1) {
          await waitForDelay(engine.delays.loadMs / LOAD_STEP_COUNT);
          onProgress(step / LOAD_STEP_COUNT);
        }
        engine.loadedOptions = options;
        return {
          backend: options.backend,
          isMtpEnabled: options.drafterPath !== undefined,
        };
      });
    },
    loadProjector: path =>
      runCall('loadProjector', async () => {
        getLoadedOptions();
        await readFile(path);
        hasProjector = true;
      }),
    unload: () =>
      runCall('unload', async () => {
        engine.loadedOptions = null;
        hasProjector = false;
      }),
    countTokens: prompt =>
      runCall('countTokens', () =>
        checkPrompt(prompt).then(() => countPromptTokens(prompt)),
      ),
    generate(request, onOutput) {
      engine.requests.push(request);
      return runCall('generate', async stopSignal => {
        await checkPrompt(request.prompt);
        await waitForDelay(engine.delays.firstTokenMs, stopSignal);
        const stream = createReplyStream(
          request,
          getLoadedOptions().contextLength,
          onOutput,
          stopSignal,
        );
        const reply = replies.shift() ?? findScriptedReply(request);
        if ('promise' in reply) {
          reply.resolve(stream);
        } else {
          playReply(stream, reply, request, engine.delays.tokenMs).catch(
            stream.fail,
          );
        }
        return stream.result;
      });
    },
    prefill(prompt) {
      engine.prefills.push(prompt);
      return runCall('prefill', () => checkPrompt(prompt));
    },
    stop() {
      if (
        runningCall !== null &&
        STOPPABLE_METHODS.includes(runningCall.method)
      ) {
        runningCall.stop.abort();
      }
    },
    benchmark(request) {
      engine.benchmarks.push(request);
      return runCall('benchmark', async stopSignal => {
        const sample = createBenchmarkSample(
          request,
          getLoadedOptions(),
          engine.benchmarks.length,
        );
        await waitForDelay(engine.delays.benchmarkMs, stopSignal);
        return stopSignal.aborted
          ? null
          : (engine.benchmarkSamples.shift() ?? sample);
      });
    },
    clearCache: () =>
      runCall('clearCache', async () => void getLoadedOptions()),
    saveCache: path =>
      runCall('saveCache', async () => {
        getLoadedOptions();
        await fileSystem.writeBytes(
          fileSystem.getRelativePath(path),
          new TextEncoder().encode(CACHE_CONTENT),
        );
      }),
    restoreCache: path =>
      runCall('restoreCache', async () => {
        getLoadedOptions();
        if (new TextDecoder().decode(await readFile(path)) !== CACHE_CONTENT) {
          throw new Error(`Unusable cache file: path=${path}`);
        }
      }),
  };
  return engine;
}
