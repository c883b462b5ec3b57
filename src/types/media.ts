import type { ComponentType, Ref } from 'react';

/** A file outside the app's directory, chosen or captured by the user. */
export interface ExternalFile {
  uri: string;
  name: string;
  /** Null when the provider does not report it. */
  sizeBytes: number | null;
}

/** Each method resolves with null when the user cancels. */
export interface Pickers {
  pickModelFile(): Promise<ExternalFile | null>;
  pickAudioFile(): Promise<ExternalFile | null>;
  pickPhoto(): Promise<ExternalFile | null>;
}

export interface RecorderListeners {
  /** 16 kHz mono PCM, in order, in buffers of any length. */
  onSamples(samples: Int16Array): void;
  /** A call or another app took the microphone; no more samples follow. */
  onInterruption(): void;
}

export interface Recorder {
  start(listeners: RecorderListeners): Promise<void>;
  stop(): Promise<void>;
}

export interface DecodedAudio {
  frameCount: number;
  channelCount: number;
  /** Samples from -1 to 1. The decoded audio stays in memory while this object is reachable. */
  readChannel(
    channelIndex: number,
    startFrame: number,
    frameCount: number,
  ): Float32Array;
}

/** Paths are relative to the app's directory. The file extension selects the decoder. */
export interface AudioDecoder {
  /** Reads the container only; decodes nothing. */
  getDurationSec(path: string): Promise<number>;
  /** Resamples to `sampleRate` and keeps all channels. */
  decode(path: string, sampleRate: number): Promise<DecodedAudio>;
}

export interface AudioPlayer {
  /** Plays one short WAV file. Resolves when it ends or `signal` aborts. */
  play(path: string, signal: AbortSignal): Promise<void>;
}

/** Applied in this order: a horizontal mirror, then a clockwise rotation. */
export interface ImageTransform {
  isMirrored: boolean;
  rotationDegrees: 0 | 90 | 180 | 270;
}

export interface ImageConversion {
  sourcePath: string;
  destinationPath: string;
  /** What the source's EXIF orientation requires. Ignored where the decoder applies EXIF itself. */
  transform: ImageTransform;
  maxEdgePixels: number;
}

export interface ImageProcessor {
  /** Writes an upright, downscaled JPEG without metadata. */
  convertToJpeg(conversion: ImageConversion): Promise<void>;
}

export interface CameraHandle {
  /** Writes a JPEG to `destinationPath`, relative to the app's directory. */
  capturePhoto(destinationPath: string, isFlashEnabled: boolean): Promise<void>;
}

export interface CameraCapabilities {
  hasFlash: boolean;
  canFlip: boolean;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  position: 'back' | 'front';
  isActive: boolean;
  onReady(capabilities: CameraCapabilities): void;
  /** The device has no camera, or it failed to start. */
  onUnavailable(): void;
}

/** A live preview that fills its parent. */
export type CameraView = ComponentType<CameraViewProps>;
