import { parseUrl } from '../../utils/url';

const OPENABLE_PROTOCOLS = ['http:', 'https:', 'mailto:'];

/** The normalized URL of a link, or null when the app must not open it. */
export function getLinkTarget(href: string): string | null {
  const url = parseUrl(href);
  return url !== null && OPENABLE_PROTOCOLS.includes(url.protocol)
    ? url.href
    : null;
}
