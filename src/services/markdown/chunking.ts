import {
  CHUNK_LENGTH,
  MAX_CHUNK_LENGTH,
  getLastChunk,
  replaceLastChunk,
  type Block,
} from './blocks';
import { lexInline } from './inlineTokens';

/** An opening delimiter further than this from the end of the text is taken as literal. */
const MAX_SPAN_LENGTH = 1000;
const OPENING_DELIMITER = /[`$[]|\\\(|\*(?!\s)|(?:^|\W)[_~](?!\s)/;
/** Up to the last space, or the last character of a script that is written without spaces. */
const WHOLE_WORDS = /^[^]*[\s\u3000-\u9fff]/;
const MULTILINE_CONSTRUCT =
  /"""[^]*?"""|'''[^]*?'''|`[^`]*`|\/\*[^]*?\*\/|<!--[^]*?-->|<(script|style)\b[^]*?<\/\1>/g;
const MULTILINE_OPENER = /"""|'''|`|\/\*|<!--|<(script|style)\b/;

/** The last index between words that is outside every span, finished or not. 0 when there is none. */
function findSplitIndex(source: string): number {
  let splitIndex = 0;
  let offset = 0;
  for (const { type, raw } of lexInline(source)) {
    if (type === 'text' || type === 'escape') {
      const searchStart = Math.max(0, source.length - MAX_SPAN_LENGTH - offset);
      const openerIndex = raw.slice(searchStart).search(OPENING_DELIMITER);
      const words = WHOLE_WORDS.exec(
        openerIndex < 0 ? raw : raw.slice(0, searchStart + openerIndex),
      );
      splitIndex = words === null ? splitIndex : offset + words[0].length;
      if (openerIndex >= 0) {
        break;
      }
    }
    offset += raw.length;
  }
  return splitIndex;
}

/** Ends the last chunk of a paragraph once it is long, so that it is never lexed again. */
export function splitParagraphChunk(block: Block): Block {
  const chunk = getLastChunk(block);
  if (block.kind !== 'paragraph' || chunk.length < CHUNK_LENGTH) {
    return block;
  }
  const splitIndex =
    findSplitIndex(chunk) ||
    (chunk.length < MAX_CHUNK_LENGTH ? 0 : chunk.length);
  return splitIndex === 0
    ? block
    : replaceLastChunk(
        block,
        chunk.slice(0, splitIndex),
        chunk.slice(splitIndex),
      );
}

/** Chunks are highlighted one by one, so a new one starts only outside multi-line strings and comments. */
export function appendCode(block: Block, text: string): Block {
  const chunk = getLastChunk(block);
  const canSplit =
    chunk.length >= CHUNK_LENGTH &&
    text.startsWith('\n') &&
    !MULTILINE_OPENER.test(chunk.replace(MULTILINE_CONSTRUCT, ''));
  return canSplit || chunk.length >= MAX_CHUNK_LENGTH
    ? replaceLastChunk(block, chunk, text)
    : replaceLastChunk(block, chunk + text);
}
