import type { Container, ListItemContainer } from './blocks';

/** Deeper markers stay text: they would leave no width for the content. */
const MAX_DEPTH = 8;
const QUOTE_MARKER = /^ {0,3}> ?/;
const LIST_MARKER =
  /^( {0,3})(?:[-*+•]|(\d{1,9})[.)])(?: {1,4}|\t)(?:\[([ xX])\] )?/;
export const THEMATIC_BREAK = /^ {0,3}([-*_])(?: *\1){2,} *$/;

export interface ContainerMatch {
  containers: Container[];
  /** The line without the containers' markers and indentation. */
  content: string;
}

/** Removes one tab, or up to `columnCount` spaces. */
export function removeIndent(line: string, columnCount: number): string {
  if (columnCount > 0 && line.startsWith('\t')) {
    return line.slice(1);
  }
  return line.slice(Math.min(line.search(/[^ ]|$/), columnCount));
}

function isInsideItem(line: string, item: ListItemContainer): boolean {
  return (
    line.trim() === '' ||
    line.startsWith('\t') ||
    line.search(/[^ ]/) >= item.minIndent
  );
}

/** The leading `openContainers` that `line` continues. */
export function matchOpenContainers(
  line: string,
  openContainers: Container[],
): ContainerMatch {
  const containers: Container[] = [];
  let content = line;
  for (const container of openContainers) {
    if (container.kind === 'quote' && QUOTE_MARKER.test(content)) {
      content = content.replace(QUOTE_MARKER, '');
    } else if (container.kind === 'item' && isInsideItem(content, container)) {
      content = removeIndent(content, container.contentIndent);
    } else {
      break;
    }
    containers.push(container);
  }
  return { containers, content };
}

function createListItem(
  match: RegExpExecArray,
  sibling: Container | undefined,
): ListItemContainer {
  const [marker, indent = '', digits, checkbox] = match;
  // Markdown allows "1." on every item of a list.
  const previousNumber =
    sibling?.kind === 'item' && digits === '1' ? sibling.number : undefined;
  return {
    kind: 'item',
    // Models often indent by two columns below "1.", where CommonMark requires three.
    minIndent: indent.length + 2,
    contentIndent: marker.length - (checkbox === undefined ? 0 : '[x] '.length),
    number:
      digits === undefined ? undefined : (previousNumber ?? 0) + Number(digits),
    isChecked: checkbox === undefined ? undefined : checkbox !== ' ',
  };
}

/** Adds the containers whose markers start `continued.content`. */
export function openNewContainers(
  continued: ContainerMatch,
  previousContainers: Container[],
): ContainerMatch {
  const containers = [...continued.containers];
  let { content } = continued;
  while (containers.length < MAX_DEPTH && !THEMATIC_BREAK.test(content)) {
    const listMatch = LIST_MARKER.exec(content);
    if (listMatch !== null) {
      const isFirstMarker = containers.length === continued.containers.length;
      containers.push(
        createListItem(
          listMatch,
          isFirstMarker ? previousContainers[containers.length] : undefined,
        ),
      );
      content = content.slice(listMatch[0].length);
    } else if (QUOTE_MARKER.test(content)) {
      containers.push({ kind: 'quote' });
      content = content.replace(QUOTE_MARKER, '');
    } else {
      break;
    }
  }
  return { containers, content };
}
