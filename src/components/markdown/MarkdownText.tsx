import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import type { Block } from '../../services/markdown/blocks';
import {
  parseMarkdown,
  type Checkpoint,
} from '../../services/markdown/parseMarkdown';
import {
  AppearanceContext,
  MUTED_APPEARANCE,
  NORMAL_APPEARANCE,
} from './appearance';
import { GroupedList } from './GroupedList';
import { MarkdownBlock } from './MarkdownBlock';

interface MarkdownTextProps {
  text: string;
  /** Hides the markers of an unfinished span or block. Keep it true for a reply that was cut off. */
  isStreaming?: boolean;
  /** Smaller and paler, for reasoning. */
  isMuted?: boolean;
}

function renderBlock(block: Block, index: number): ReactElement {
  return <MarkdownBlock block={block} isFirst={index === 0} />;
}

/** A model's reply, as wide as its parent. When `text` grows, only its last chunk is lexed and rendered again. */
export const MarkdownText = memo(function MarkdownText({
  text,
  isStreaming = false,
  isMuted = false,
}: MarkdownTextProps): ReactElement {
  const checkpointRef = useRef<Checkpoint>(undefined);
  const { blocks, checkpoint } = useMemo(
    () => parseMarkdown(text, isStreaming, checkpointRef.current),
    [text, isStreaming],
  );
  useEffect(() => {
    checkpointRef.current = checkpoint;
  }, [checkpoint]);
  return (
    <AppearanceContext value={isMuted ? MUTED_APPEARANCE : NORMAL_APPEARANCE}>
      <GroupedList items={blocks} renderItem={renderBlock} />
    </AppearanceContext>
  );
});
