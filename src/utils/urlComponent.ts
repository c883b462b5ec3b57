import { replaceLoneSurrogates } from './text';

/** Like encodeURIComponent, but never throws. */
export function encodeUrlComponent(text: string): string {
  return encodeURIComponent(replaceLoneSurrogates(text));
}
