import type { GenerationOutput } from '../../types/engine';

export type OutputSection = 'text' | 'reasoning' | 'toolCall';

export interface OutputSyntax {
  initialSection: OutputSection;
  /** For each marker, the section that it starts; null for a marker that is only removed. */
  markers: Map<string, OutputSection | null>;
}

export interface OutputParser {
  /** Takes time in proportion to `delta`, not to the output so far. */
  append(delta: string): GenerationOutput;
  /** Releases text that was held back as the possible start of a marker. */
  finish(): GenerationOutput & { hasToolCall: boolean };
}

/** Splits streamed output into reasoning and answer, each trimmed. A tool call ends both. */
export function createOutputParser(syntax: OutputSyntax): OutputParser {
  // Longest first: "<|channel>thought" takes precedence over "<|channel>".
  const markers = [...syntax.markers.keys()].sort(
    (left, right) => right.length - left.length,
  );
  const output = { text: '', reasoning: '' };
  const trailingWhitespace = { text: '', reasoning: '' };
  let section = syntax.initialSection;
  let pendingText = '';

  function appendCharacter(character: string): void {
    if (section === 'toolCall') {
      return;
    }
    if (/\S/.test(character)) {
      output[section] += trailingWhitespace[section] + character;
      trailingWhitespace[section] = '';
    } else if (output[section]) {
      trailingWhitespace[section] += character;
    }
  }

  function enterSection(nextSection: OutputSection): void {
    // A call that the model only considers in its reasoning is no call.
    if (section !== 'reasoning' || nextSection !== 'toolCall') {
      section = nextSection;
    }
  }

  function isMarkerPrefix(text: string): boolean {
    return markers.some(marker => marker !== text && marker.startsWith(text));
  }

  function consumePendingText(isFinal: boolean): void {
    while (pendingText && section !== 'toolCall') {
      if (!isFinal && isMarkerPrefix(pendingText)) {
        return;
      }
      const marker = markers.find(text => pendingText.startsWith(text));
      if (marker) {
        enterSection(syntax.markers.get(marker) ?? section);
      } else {
        appendCharacter(pendingText.charAt(0));
      }
      pendingText = pendingText.slice(marker?.length ?? 1);
    }
  }

  return {
    append(delta) {
      pendingText += delta;
      consumePendingText(false);
      return { ...output };
    },
    finish() {
      consumePendingText(true);
      return { ...output, hasToolCall: section === 'toolCall' };
    },
  };
}

/** For output that the caller parses itself. */
export function createRawOutputParser(): OutputParser {
  let text = '';
  return {
    append(delta) {
      text += delta;
      return { text, reasoning: '' };
    },
    finish: () => ({ text, reasoning: '', hasToolCall: false }),
  };
}
