import {
  MAX_CHUNK_LENGTH,
  getLastChunk,
  replaceLastChunk,
  type Block,
  type BlockContent,
  type Container,
} from './blocks';
import { appendCode } from './chunking';
import {
  THEMATIC_BREAK,
  matchOpenContainers,
  openNewContainers,
  removeIndent,
  type ContainerMatch,
} from './containers';

/**
 * Block structure is scanned here, one line at a time, because marked can only
 * lex a list, table or code block from its first line.
 */
export interface ScannerState {
  blocks: Block[];
  openContainers: Container[];
  /** Blank lines since the last line with content. */
  blankLineCount: number;
}

const CODE_INDENT = 4;
const INDENTED_CODE = /^( {4}|\t)/;
const OPENING_FENCE = /^(\s*)(`{3,}(?!.*`)|~{3,})\s*([\w+#.-]*)/;
const HEADING = /^ {0,3}(#{1,6})\s+(.*?)(?:\s+#+)?$/;
const HEADING_UNDERLINE = /^ {0,3}(={3,}|-{3,})\s*$/;
const TABLE_DELIMITER_ROW = /^(?=.*\|)(?=.*-)[\s|:-]+$/;
/** A formula that is followed by text on the same line belongs to a paragraph. */
const OPENING_MATH = /^\s*(?:\$\$(?!.*\$\$.*\S)|\\\[(?!.*\\\].*\S))/;

function replaceLastBlock(blocks: Block[], ...replacements: Block[]): Block[] {
  return blocks.slice(0, -1).concat(replacements);
}

function createSibling(
  block: Block,
  kind: 'paragraph' | 'table',
  chunks: string[],
): Block {
  return {
    kind,
    chunks,
    containers: block.containers,
    continuedCount: block.containers.length,
    isClosed: false,
  };
}

function appendMath(block: Block & { kind: 'math' }, text: string): Block[] {
  const source = getLastChunk(block) + text;
  const closingIndex = source.indexOf(block.closingDelimiter, 2);
  if (closingIndex < 0) {
    return [replaceLastChunk(block, source)];
  }
  const formula = {
    ...block,
    chunks: [source.slice(0, closingIndex + 2)],
    isClosed: true,
  };
  const trailingText = source.slice(closingIndex + 2).trimStart();
  return trailingText === ''
    ? [formula]
    : [formula, createSibling(block, 'paragraph', [trailingText])];
}

/** The blocks that replace `block` once `text` is added to its end. */
function appendText(block: Block, text: string): Block[] {
  if (block.kind === 'code') {
    return [appendCode(block, text)];
  }
  return block.kind === 'math'
    ? appendMath(block, text)
    : [replaceLastChunk(block, getLastChunk(block) + text)];
}

/** Turns the last line of `paragraph` into the header of a table. */
function convertToTable(
  paragraph: Block,
  delimiterRow: string,
): Block[] | null {
  const source = paragraph.chunks.join('');
  const headerIndex = source.lastIndexOf('\n') + 1;
  const chunks = [source.slice(headerIndex), delimiterRow];
  if (!source.includes('|', headerIndex)) {
    return null;
  }
  return headerIndex === 0
    ? [{ ...paragraph, kind: 'table', chunks }]
    : [
        { ...paragraph, chunks: [source.slice(0, headerIndex - 1)] },
        createSibling(paragraph, 'table', chunks),
      ];
}

/** The kind of block that a line starts, and the text that the block starts with. */
function classifyLine(
  content: string,
  canBeIndentedCode: boolean,
): [BlockContent, string] {
  const [, fenceIndent = '', fence, language = ''] =
    OPENING_FENCE.exec(content) ?? [];
  if (fence !== undefined) {
    return [{ kind: 'code', language, fence, indent: fenceIndent.length }, ''];
  }
  if (OPENING_MATH.test(content)) {
    const text = content.trimStart();
    return [
      { kind: 'math', closingDelimiter: text.startsWith('$$') ? '$$' : '\\]' },
      text,
    ];
  }
  if (canBeIndentedCode && INDENTED_CODE.test(content)) {
    return [
      { kind: 'code', language: '', fence: '', indent: CODE_INDENT },
      `\n${removeIndent(content, CODE_INDENT)}`,
    ];
  }
  const [, hashes, title = ''] = HEADING.exec(content) ?? [];
  if (hashes !== undefined) {
    return [{ kind: 'heading', level: hashes.length }, title];
  }
  return THEMATIC_BREAK.test(content)
    ? [{ kind: 'rule' }, '']
    : [{ kind: 'paragraph' }, content.trimStart()];
}

/** Null when the line ends the code block without being part of it. */
function continueCode(
  block: Block & { kind: 'code' },
  line: ContainerMatch,
  blankLineCount: number,
): Block[] | null {
  const marker = line.content.trim();
  if (block.fence === '') {
    if (!INDENTED_CODE.test(line.content)) {
      return null;
    }
  } else if (
    block.containers
      .slice(line.containers.length)
      .some(({ kind }) => kind === 'quote')
  ) {
    return null;
  } else if (
    marker.startsWith(block.fence) &&
    /^(`+|~+)$/.test(marker) &&
    line.content.search(/\S/) < block.indent + CODE_INDENT
  ) {
    return [{ ...block, isClosed: true }];
  }
  return appendText(
    block,
    '\n'.repeat(blankLineCount + 1) + removeIndent(line.content, block.indent),
  );
}

/** A delimiter on its own line surely opens a formula, while "$$ is a lot" may be prose. */
function canSpanBlankLines(formula: Block): boolean {
  const source = getLastChunk(formula);
  return /^.{2} *(\n|$)/.test(source) && source.length < MAX_CHUNK_LENGTH;
}

/** Null when the line starts a new block. */
function continueBlock(
  block: Block,
  continued: ContainerMatch,
  state: ScannerState,
): Block[] | null {
  const { content, containers } = continued;
  if (block.kind === 'code') {
    return continueCode(block, continued, state.blankLineCount);
  }
  if (block.kind === 'math') {
    return state.blankLineCount === 0 || canSpanBlankLines(block)
      ? appendText(block, `\n${content}`)
      : null;
  }
  if (state.blankLineCount > 0) {
    return null;
  }
  if (
    containers.length < block.containers.length ||
    openNewContainers(continued, []).containers.length > containers.length
  ) {
    return null;
  }
  const isPlainLine = classifyLine(content, false)[0].kind === 'paragraph';
  if (block.kind === 'table') {
    return isPlainLine && content.includes('|')
      ? [{ ...block, chunks: block.chunks.concat(content) }]
      : null;
  }
  if (block.kind !== 'paragraph') {
    return null;
  }
  if (
    content.trim() === '$$' &&
    getLastChunk(block).split('$$').length % 2 === 0
  ) {
    // It closes a formula that began in the middle of a line.
    return appendText(block, '\n$$');
  }
  if (
    HEADING_UNDERLINE.test(content) &&
    block.chunks.length === 1 &&
    !getLastChunk(block).includes('\n')
  ) {
    return [
      { ...block, kind: 'heading', level: content.includes('=') ? 1 : 2 },
    ];
  }
  const table = TABLE_DELIMITER_ROW.test(content)
    ? convertToTable(block, content)
    : null;
  const separator = block.chunks[0] === '' ? '' : '\n';
  return (
    table ??
    (isPlainLine ? appendText(block, separator + content.trimStart()) : null)
  );
}

/** Adds a line, or the start of a long one, without its line break. */
export function scanLine(state: ScannerState, line: string): ScannerState {
  const continued = matchOpenContainers(line, state.openContainers);
  if (continued.content.trim() === '') {
    return {
      ...state,
      openContainers: continued.containers,
      blankLineCount: state.blankLineCount + 1,
    };
  }
  const lastBlock = state.blocks.at(-1);
  const replacements =
    lastBlock?.isClosed === false
      ? continueBlock(lastBlock, continued, state)
      : null;
  if (replacements !== null) {
    return {
      ...state,
      blocks: replaceLastBlock(state.blocks, ...replacements),
      blankLineCount: 0,
    };
  }
  const { containers, content } = openNewContainers(
    continued,
    state.openContainers,
  );
  const [blockContent, text] = classifyLine(content, containers.length === 0);
  const block = {
    ...blockContent,
    containers,
    continuedCount: continued.containers.length,
    chunks: [''],
    isClosed: false,
  };
  return {
    blocks: state.blocks.concat(appendText(block, text)),
    openContainers: containers,
    blankLineCount: 0,
  };
}

/** Adds more of the line that was scanned last. */
export function scanLineRemainder(
  state: ScannerState,
  text: string,
): ScannerState {
  const lastBlock = state.blocks.at(-1);
  if (
    lastBlock === undefined ||
    lastBlock.isClosed ||
    state.blankLineCount > 0
  ) {
    return text.trim() === '' ? state : scanLine(state, text);
  }
  return {
    ...state,
    blocks: replaceLastBlock(state.blocks, ...appendText(lastBlock, text)),
  };
}
