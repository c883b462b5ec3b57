import type { DeviceInformation } from '../../types/platform';
import { encodeUrlComponent } from '../../utils/url';

export function createMapUrl(
  query: string,
  platform: DeviceInformation['platform'],
): string {
  // In a geo: URI, unescaped parentheses mark a label instead of search text.
  const encodedQuery = encodeUrlComponent(query.trim())
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return platform === 'ios'
    ? `https://maps.apple.com/?q=${encodedQuery}`
    : `geo:0,0?q=${encodedQuery}`;
}
