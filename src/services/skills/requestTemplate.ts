import type { SkillToolRequest } from '../../api/skillTool';
import type {
  RequestTemplate,
  SkillManifest,
  ToolArguments,
} from '../../types/skill';
import { AppError } from '../../utils/appError';
import { encodeUrlComponent, parseUrl } from '../../utils/url';
import {
  fillJsonTemplate,
  fillTextTemplate,
  getArgument,
  getSolePlaceholder,
} from './template';

/** Groups: origin, path, query. The origin can hold no placeholder and no credentials. */
const URL_TEMPLATE_PATTERN =
  /^(https:\/\/[^\s/?#\\{}@]+)(\/[^?#\\]*)?(?:\?([^#]*))?(?:#.*)?$/i;

interface UrlTemplate {
  host: string;
  pathSegments: string[];
  queryPairs: string[];
}

/** Null unless `text` is an https URL whose placeholders all stand in the path or the query. */
export function parseUrlTemplate(text: string): UrlTemplate | null {
  const [, origin = '', path = '/', query = ''] =
    URL_TEMPLATE_PATTERN.exec(text) ?? [];
  const url = parseUrl(origin);
  return (
    url && {
      host: url.host,
      pathSegments: path.split('/'),
      queryPairs: query.split('&').filter(Boolean),
    }
  );
}

/** The hosts of the manifest's http tools, each once. */
export function listManifestHosts({ tools }: SkillManifest): string[] {
  const hosts = tools.flatMap(tool =>
    tool.kind === 'http'
      ? (parseUrlTemplate(tool.request.url)?.host ?? [])
      : [],
  );
  return [...new Set(hosts)];
}

function fillPathSegment(
  segment: string,
  toolArguments: ToolArguments,
): string {
  const filledSegment = fillTextTemplate(
    segment,
    toolArguments,
    encodeUrlComponent,
  );
  // URL parsers resolve dot segments even when they are percent-encoded.
  if (filledSegment !== segment && /^(\.|%2e){1,2}$/i.test(filledSegment)) {
    throw new AppError(
      'toolArgumentsInvalid',
      `The argument for ${segment} must not be "." or ".."`,
    );
  }
  return filledSegment;
}

function hasValue(queryPair: string, toolArguments: ToolArguments): boolean {
  const name = getSolePlaceholder(queryPair.slice(queryPair.indexOf('=') + 1));
  return name === undefined || getArgument(toolArguments, name) !== undefined;
}

export function buildToolRequest(
  template: RequestTemplate,
  toolArguments: ToolArguments,
): SkillToolRequest {
  const urlTemplate = parseUrlTemplate(template.url);
  if (urlTemplate === null) {
    throw new AppError('invalidUrl', 'request.url is not a valid URL template');
  }
  const path = urlTemplate.pathSegments
    .map(segment => fillPathSegment(segment, toolArguments))
    .join('/');
  const query = urlTemplate.queryPairs
    .filter(pair => hasValue(pair, toolArguments))
    .map(pair => fillTextTemplate(pair, toolArguments, encodeUrlComponent))
    .join('&');
  const url = `https://${urlTemplate.host}${path}${query && `?${query}`}`;
  if (template.method === 'GET') {
    return { method: 'GET', url, headers: template.headers };
  }
  const body =
    template.body === undefined
      ? toolArguments
      : fillJsonTemplate(template.body, toolArguments);
  return {
    method: 'POST',
    url,
    headers: { 'Content-Type': 'application/json', ...template.headers },
    body: JSON.stringify(body ?? null),
  };
}
