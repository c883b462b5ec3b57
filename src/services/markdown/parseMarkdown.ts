import {
  CHUNK_LENGTH,
  getLastChunk,
  replaceLastChunk,
  type Block,
} from './blocks';
import { scanLine, scanLineRemainder, type ScannerState } from './blockScanner';
import { splitParagraphChunk } from './chunking';
import { closeOpenSpan } from './inlineTokens';

/** The scan of a prefix of the text, which no later text can change. */
export interface Checkpoint extends ScannerState {
  source: string;
  isInsideLine: boolean;
}

export interface ParsedMarkdown {
  blocks: Block[];
  checkpoint: Checkpoint;
}

const INITIAL_CHECKPOINT: Checkpoint = {
  source: '',
  isInsideLine: false,
  blocks: [],
  openContainers: [],
  blankLineCount: 0,
};
/** A line that may yet become a list item, a heading, a fence, a rule or a table row. */
const UNFINISHED_MARKER = /^\s*([-+*_#`~=|]{1,2}|#{3,6})\s*$/;

function scanSegment(
  state: ScannerState,
  segment: string,
  isInsideLine: boolean,
): ScannerState {
  return (isInsideLine ? scanLineRemainder : scanLine)(
    state,
    segment.replace(/[\r\n]/g, ''),
  );
}

/** The next line, or the next CHUNK_LENGTH characters of a longer one. Null while it is incomplete. */
function readSegment(text: string, offset: number): string | null {
  const segment = text.slice(offset, offset + CHUNK_LENGTH);
  const lineEnd = segment.indexOf('\n');
  if (lineEnd >= 0) {
    return segment.slice(0, lineEnd + 1);
  }
  // A segment never ends inside a surrogate pair.
  return segment.length < CHUNK_LENGTH
    ? null
    : segment.replace(/[\ud800-\udbff]$/, '');
}

function updateLastBlock(
  blocks: Block[],
  update: (block: Block) => Block,
): Block[] {
  const lastBlock = blocks.at(-1);
  const updatedBlock = lastBlock && update(lastBlock);
  return updatedBlock === undefined || updatedBlock === lastBlock
    ? blocks
    : blocks.slice(0, -1).concat(updatedBlock);
}

function closeLastSpan(block: Block): Block {
  return block.kind === 'code' || block.kind === 'math'
    ? block
    : replaceLastChunk(block, closeOpenSpan(getLastChunk(block)));
}

function advanceCheckpoint(start: Checkpoint, text: string): Checkpoint {
  let state: ScannerState = start;
  let { isInsideLine } = start;
  let offset = start.source.length;
  for (
    let segment = readSegment(text, offset);
    segment !== null;
    segment = readSegment(text, offset)
  ) {
    state = scanSegment(state, segment, isInsideLine);
    state = {
      ...state,
      blocks: updateLastBlock(state.blocks, splitParagraphChunk),
    };
    isInsideLine = !segment.endsWith('\n');
    offset += segment.length;
  }
  return { ...state, isInsideLine, source: text.slice(0, offset) };
}

/**
 * Splits `text` into blocks. When `text` extends the text of `previous`, only
 * the addition is scanned and unchanged blocks keep their identity; the result
 * is the same either way.
 */
export function parseMarkdown(
  text: string,
  isStreaming: boolean,
  previous = INITIAL_CHECKPOINT,
): ParsedMarkdown {
  const isExtension = text.slice(0, previous.source.length) === previous.source;
  const checkpoint = advanceCheckpoint(
    isExtension ? previous : INITIAL_CHECKPOINT,
    text,
  );
  const pendingText = text.slice(checkpoint.source.length);
  const isWithheld =
    isStreaming &&
    !checkpoint.isInsideLine &&
    UNFINISHED_MARKER.test(pendingText);
  const { blocks } = isWithheld
    ? checkpoint
    : scanSegment(checkpoint, pendingText, checkpoint.isInsideLine);
  return {
    blocks: isStreaming ? updateLastBlock(blocks, closeLastSpan) : blocks,
    checkpoint,
  };
}
