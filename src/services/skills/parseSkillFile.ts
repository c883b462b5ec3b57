import type { SkillManifest } from '../../types/skill';
import { AppError } from '../../utils/appError';
import { parseSkillMarkdown } from './skillMarkdown';
import { validateManifest } from './validateManifest';

/** White space, a byte order mark, and HTML comments such as a licence header. */
const PREAMBLE_PATTERN = /^(?:\s|<!--[\s\S]*?-->)*/;

function parseManifestJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const detail = (error as SyntaxError).message.replace(/\s+/g, ' ');
    throw new AppError('skillJsonInvalid', `Invalid manifest JSON: ${detail}`, {
      detail,
    });
  }
}

/** Parses a JSON manifest or a SKILL.md file. The content decides, since a link need not have an extension. */
export function parseSkillFile(fileText: string): SkillManifest {
  const text = fileText.replace(PREAMBLE_PATTERN, '').trimEnd();
  // A file that starts with a comment is meant as JSON, and gets the JSON parser's error.
  if (/^(\{|\/[/*])/.test(text)) {
    return validateManifest(parseManifestJson(text));
  }
  if (text.startsWith('---')) {
    return validateManifest(parseSkillMarkdown(text));
  }
  if (text === '') {
    throw new AppError('skillFileEmpty', 'The skill file is empty');
  }
  throw new AppError(
    text.startsWith('<') ? 'skillFileIsHtml' : 'skillFormatUnknown',
    'Expected a JSON object or front matter at the start of the skill file',
  );
}
