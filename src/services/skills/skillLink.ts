import { parseHttpsUrl, type ParsedUrl } from '../../utils/url';

const DIRECTORY_FILE_NAMES = ['SKILL.md', 'manifest.json'];
/** From the first to the last character that is no white space, quote or angle bracket. */
const UNWRAPPED_LINK_PATTERN = /[^\s<>"'`\u200b][\s\S]*[^\s<>"'`\u200b]/;
const FILE_PATH_PATTERN = /\.(json|md)$/i;
/** Groups: owner and repository, then the ref with the path below it. */
const GITHUB_PATH_PATTERN =
  /^\/([^/]+\/[^/]+?)(?:\.git)?(?:\/(?:blob|tree|raw)\/(.+))?\/?$/;
const GIST_PATH_PATTERN = /^\/[^/]+\/[0-9a-f]+$/;

/** Accepts a link as it is pasted: inside quotes or angle brackets, or without its scheme. */
function parseLink(link: string): ParsedUrl {
  const text = UNWRAPPED_LINK_PATTERN.exec(link)?.[0] ?? '';
  const startsWithHost = /^[\w-]+(\.[\w-]+)+(:\d+)?(\/|$)/.test(text);
  return parseHttpsUrl(startsWithHost ? `https://${text}` : text);
}

function listDirectoryFiles(directoryUrl: string): string[] {
  return DIRECTORY_FILE_NAMES.map(
    name => `${directoryUrl.replace(/\/+$/, '')}/${name}`,
  );
}

/** The URLs at which the skill's file may be, in the order to try. Throws unless `link` is https. */
export function resolveSkillLink(link: string): string[] {
  const { origin, host, pathname, search } = parseLink(link);
  const gitHubMatch = /^(www\.)?github\.com$/.test(host)
    ? GITHUB_PATH_PATTERN.exec(pathname)
    : null;
  if (gitHubMatch) {
    const [, repository, refAndPath = 'HEAD'] = gitHubMatch;
    const rawUrl = `https://raw.githubusercontent.com/${repository}/${refAndPath}`;
    return FILE_PATH_PATTERN.test(rawUrl)
      ? [rawUrl]
      : listDirectoryFiles(rawUrl);
  }
  if (host === 'gist.github.com' && GIST_PATH_PATTERN.test(pathname)) {
    return [`https://gist.githubusercontent.com${pathname}/raw`];
  }
  const linkedUrl = origin + pathname + search;
  return FILE_PATH_PATTERN.test(pathname)
    ? [linkedUrl]
    : [linkedUrl, ...listDirectoryFiles(origin + pathname)];
}
