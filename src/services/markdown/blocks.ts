export interface ListItemContainer {
  kind: 'item';
  /** Columns that a later line must be indented by to belong to the item. */
  minIndent: number;
  contentIndent: number;
  /** Absent in a bullet list. */
  number?: number;
  /** Present in a task list. */
  isChecked?: boolean;
}

export type Container = { kind: 'quote' } | ListItemContainer;

export type BlockContent =
  | { kind: 'paragraph' | 'rule' | 'table' }
  | { kind: 'heading'; level: number }
  /** `fence` is empty for indented code. */
  | { kind: 'code'; language: string; fence: string; indent: number }
  | { kind: 'math'; closingDelimiter: string };

/** A leaf of the document, with the quotes and list items around it. */
export type Block = BlockContent & {
  /** Outermost first. */
  containers: Container[];
  /** How many of `containers` an earlier block opened. */
  continuedCount: number;
  /** The source in chunks of bounded length; for a table, its lines. Only the last chunk ever changes. */
  chunks: string[];
  /** True once the block can take no further line. */
  isClosed: boolean;
};

/** Length from which a chunk is ended at the next safe index. */
export const CHUNK_LENGTH = 240;
/** Length from which a chunk is ended even inside a span or a comment. */
export const MAX_CHUNK_LENGTH = 2000;

export function getLastChunk(block: Block): string {
  return block.chunks.at(-1) ?? '';
}

export function replaceLastChunk(block: Block, ...chunks: string[]): Block {
  return { ...block, chunks: block.chunks.slice(0, -1).concat(chunks) };
}
