import { diffArrays } from 'diff/lib/diff/array.js';

export interface OutputSegment {
  text: string;
  isDifferent: boolean;
}

/** The exact diff takes time quadratic in the edit count. */
const MAX_EDIT_COUNT = 300;
const PHRASE_WORD_COUNT = 3;
/** A word, or one character of a script that is written without spaces, with the white space after it. */
const WORD = /(?:[\u3001-\u9fff]|[^\s\u3001-\u9fff]+)\s*/g;

type WordFlags = [left: boolean[], right: boolean[]];

function flagEditedWords(
  left: string[],
  right: string[],
): WordFlags | undefined {
  const changes = diffArrays(left, right, { maxEditLength: MAX_EDIT_COUNT });
  return (
    changes && [
      changes.flatMap(change =>
        change.added ? [] : change.value.map(() => change.removed),
      ),
      changes.flatMap(change =>
        change.removed ? [] : change.value.map(() => change.added),
      ),
    ]
  );
}

function listPhrases(words: string[]): string[] {
  return words
    .slice(PHRASE_WORD_COUNT - 1)
    .map((_, index) => words.slice(index, index + PHRASE_WORD_COUNT).join(' '));
}

/** Linear time: a word differs unless it is part of a phrase that both texts contain. */
function flagUnsharedWords(words: string[], otherWords: string[]): boolean[] {
  const otherPhrases = new Set(listPhrases(otherWords));
  const flags = words.map(() => true);
  listPhrases(words).forEach((phrase, index) => {
    if (otherPhrases.has(phrase)) {
      flags.fill(false, index, index + PHRASE_WORD_COUNT);
    }
  });
  return flags;
}

function joinSegments(words: string[], flags: boolean[]): OutputSegment[] {
  const segments: OutputSegment[] = [];
  function appendText(text: string, isDifferent: boolean): void {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isDifferent === isDifferent) {
      lastSegment.text += text;
    } else if (text !== '') {
      segments.push({ text, isDifferent });
    }
  }
  words.forEach((wordWithSpace, index) => {
    const word = wordWithSpace.trimEnd();
    const space = wordWithSpace.slice(word.length);
    appendText(word, flags[index] === true);
    appendText(
      space,
      flags[index] === true &&
        flags[index + 1] === true &&
        !space.includes('\n'),
    );
  });
  return segments;
}

/** Splits both outputs into segments that they share and segments in which they differ. */
export function compareOutputs(
  leftOutput: string,
  rightOutput: string,
): [OutputSegment[], OutputSegment[]] {
  const left: string[] = leftOutput.match(WORD) ?? [];
  const right: string[] = rightOutput.match(WORD) ?? [];
  const leftWords = left.map(word => word.trimEnd());
  const rightWords = right.map(word => word.trimEnd());
  const [leftFlags, rightFlags] = flagEditedWords(leftWords, rightWords) ?? [
    flagUnsharedWords(leftWords, rightWords),
    flagUnsharedWords(rightWords, leftWords),
  ];
  return [joinSegments(left, leftFlags), joinSegments(right, rightFlags)];
}
