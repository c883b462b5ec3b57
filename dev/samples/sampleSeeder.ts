import type { StandIns } from '../standIns/createStandIns';

/** Writes records and files before the app starts, for the preview's `history` scenario. */
export type SampleSeeder = (services: StandIns) => void | Promise<void>;
