import { URL } from 'whatwg-url-minimum';
import { AppError } from './appError';
import { replaceLoneSurrogates } from './text';

export type ParsedUrl = URL;

/** Parses with the WHATWG algorithm. Returns null for invalid input. */
export function parseUrl(text: string, baseUrl?: string): ParsedUrl | null {
  try {
    return new URL(text, baseUrl);
  } catch {
    return null;
  }
}

/** Throws `invalidUrl` or `insecureUrl` unless `text` is an https URL without credentials. */
export function parseHttpsUrl(text: string, baseUrl?: string): ParsedUrl {
  const url = parseUrl(text, baseUrl);
  if (url === null) {
    throw new AppError('invalidUrl', 'The URL cannot be parsed');
  }
  if (url.protocol !== 'https:') {
    throw new AppError(
      'insecureUrl',
      `Expected protocol=https:, actual=${url.protocol}`,
    );
  }
  // In https://good.example@evil.example/ the user name imitates the host.
  if (url.username !== '' || url.password !== '') {
    throw new AppError(
      'urlWithCredentials',
      `The URL for host=${url.host} has credentials`,
      { host: url.host },
    );
  }
  return url;
}

/** Like encodeURIComponent, but never throws. */
export function encodeUrlComponent(text: string): string {
  return encodeURIComponent(replaceLoneSurrogates(text));
}
