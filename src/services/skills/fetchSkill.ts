import {
  createSkillFileClient,
  type SkillFileClient,
} from '../../api/skillFile';
import type { ErrorCode } from '../../i18n/resources';
import type { NetworkClient } from '../../types/network';
import type { SkillManifest } from '../../types/skill';
import { toAppError, type AppError } from '../../utils/appError';
import { parseHttpsUrl } from '../../utils/url';
import { parseSkillFile } from './parseSkillFile';
import { resolveSkillLink } from './skillLink';
import { assertNoScripts } from './skillScripts';

export interface FetchedSkill {
  /** The URL that answered with the skill's file. */
  url: string;
  manifest: SkillManifest;
}

export interface FetchSkillOptions {
  /** Hosts, other than the link's, that the user has agreed to be redirected to. */
  redirectHosts: string[];
  signal: AbortSignal;
}

/** What a directory or its index page answers with; the next candidate URL may still be the skill. */
const NOT_A_SKILL_CODES: ErrorCode[] = [
  'skillNotFound',
  'httpError',
  'skillTooLarge',
  'skillFileIsHtml',
  'skillFileEmpty',
  'skillFormatUnknown',
];

async function fetchFirstSkill(
  client: SkillFileClient,
  candidateUrls: string[],
): Promise<FetchedSkill> {
  const errors: AppError[] = [];
  for (const candidateUrl of candidateUrls) {
    try {
      const { url, text } = await client.fetchFile(candidateUrl);
      return { url, manifest: parseSkillFile(text) };
    } catch (cause) {
      const error = toAppError(cause);
      if (!NOT_A_SKILL_CODES.includes(error.code)) {
        throw error;
      }
      errors.push(error);
    }
  }
  // What a URL did return explains more than a 404, and a skill file more than its directory.
  throw (
    errors.filter(({ code }) => code !== 'skillNotFound').at(-1) ?? errors[0]
  );
}

/** Finds, downloads and validates the skill at `link`. A redirect to a new host rejects with `skillLinkRedirects`. */
export async function fetchSkill(
  networkClient: NetworkClient,
  link: string,
  { redirectHosts, signal }: FetchSkillOptions,
): Promise<FetchedSkill> {
  const candidateUrls = resolveSkillLink(link);
  const allowedHosts = [
    ...candidateUrls.map(url => parseHttpsUrl(url).host),
    ...redirectHosts,
  ];
  const client = createSkillFileClient(networkClient, allowedHosts, signal);
  const { url, manifest } = await fetchFirstSkill(client, candidateUrls);
  await assertNoScripts(manifest, path =>
    client.hasFile(parseHttpsUrl(path, url).href),
  );
  return { url, manifest };
}
