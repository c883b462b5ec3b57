import { FAILSAFE_SCHEMA, load } from 'js-yaml';
import { AppError } from '../../utils/appError';

/** Groups: front matter, body. */
const DOCUMENT_PATTERN =
  /^---+[ \t]*\n([\s\S]*?)^(?:---+|\.\.\.)[ \t]*$([\s\S]*)/m;

/** No valid field is this long, and parsing it would only block the app. */
const MAX_YAML_LENGTH = 4096;

function parseYamlString(source: string): string | undefined {
  if (source.length > MAX_YAML_LENGTH) {
    return undefined;
  }
  try {
    // The failsafe schema keeps `1.10` and `no` as written.
    const { value } = load(`value: ${source}`, { schema: FAILSAFE_SCHEMA }) as {
      value: unknown;
    };
    return typeof value === 'string' ? value : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Parses each top-level entry by itself, and takes it literally when it is not a YAML string. Published
 * skills often hold invalid YAML, such as `description: Use when: the user asks`.
 */
function readEntry(frontMatter: string, key: string): string | undefined {
  const entryPattern = new RegExp(
    `^["']?${key}["']?[ \\t]*:(.*(?:\\n(?:[ \\t].*|$))*)`,
    'im',
  );
  const source = entryPattern.exec(frontMatter)?.[1]?.trimEnd();
  return (
    source && (parseYamlString(source) ?? source).replace(/\s+/g, ' ').trim()
  );
}

/** Returns the unvalidated manifest of a SKILL.md file that starts with its front matter. */
export function parseSkillMarkdown(text: string): Record<string, unknown> {
  const [, frontMatter, body = ''] =
    DOCUMENT_PATTERN.exec(text.replace(/\r\n?/g, '\n')) ?? [];
  if (frontMatter === undefined) {
    throw new AppError(
      'skillFrontMatterUnclosed',
      'The front matter has no closing ---',
    );
  }
  const unindentedEntries = frontMatter.replace(/^[ \t]+/gm, '');
  return {
    name: readEntry(frontMatter, 'name'),
    description: readEntry(frontMatter, 'description'),
    // The version stands at the top level or under `metadata`.
    version:
      readEntry(frontMatter, 'version') ??
      readEntry(unindentedEntries, 'version'),
    instructions: body,
    tools: [],
  };
}
