export type ColumnAlignment = 'left' | 'center' | 'right';

export interface TableColumn {
  alignment: ColumnAlignment;
  /** Length of the longest cell among the first rows. */
  characterCount: number;
}

/** Later lines do not affect the columns, so a long table keeps its layout while it streams. */
export const MEASURED_LINE_COUNT = 10;

export function splitTableRow(line: string): string[] {
  return line
    .trim()
    .replace(/^\||(?<!\\)\|$/g, '')
    .split(/(?<!\\)\|/)
    .map(cell => cell.trim().replaceAll('\\|', '|'));
}

function getAlignment(delimiter: string): ColumnAlignment {
  if (!delimiter.endsWith('-:')) {
    return 'left';
  }
  return delimiter.startsWith(':') ? 'center' : 'right';
}

/** `lines` are the header, the delimiter row and the first body rows. */
export function measureColumns(lines: string[]): TableColumn[] {
  const [header = [], delimiters = [], ...rows] = lines.map(splitTableRow);
  return header.map((title, index) => ({
    alignment: getAlignment(delimiters[index] ?? ''),
    characterCount: Math.max(
      title.length,
      ...rows.map(row => row[index]?.length ?? 0),
    ),
  }));
}
