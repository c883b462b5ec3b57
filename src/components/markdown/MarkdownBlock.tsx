import { Fragment, memo, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLastChunk, type Block } from '../../services/markdown/blocks';
import { SPACING } from '../../theme/tokens';
import { FONTS } from '../../theme/typography';
import { AppText } from '../shared/AppText';
import { Divider } from '../shared/Divider';
import { AppearanceContext } from './appearance';
import { CodeBlock } from './CodeBlock';
import { ContainerGutter } from './ContainerGutter';
import { GroupedList } from './GroupedList';
import { InlineText } from './InlineText';
import { LazyFormula } from './LazyFormula';
import { TableBlock } from './TableBlock';

/** A phone clips or overlaps a formula that is taller than a fixed line height. */
const TALL_FORMULA = /\$\$|\\(\[|begin|dfrac|displaystyle)/;

interface MarkdownBlockProps {
  block: Block;
  isFirst: boolean;
}

function renderChunk(chunk: string): ReactElement {
  return <InlineText source={chunk} />;
}

function BlockBody({ block }: { block: Block }): ReactElement {
  const { variant, tone } = useContext(AppearanceContext);
  const textProps = { variant, tone, selectable: true };
  switch (block.kind) {
    case 'paragraph':
      return (
        <AppText
          {...textProps}
          style={
            TALL_FORMULA.test(block.chunks.slice(0, 4).join('')) &&
            styles.naturalLineHeight
          }
        >
          <GroupedList
            items={block.chunks}
            renderItem={renderChunk}
            Wrapper={Fragment}
          />
        </AppText>
      );
    case 'heading':
      return (
        <AppText
          {...textProps}
          role="heading"
          style={[
            styles.heading,
            variant === 'message' && HEADING_SIZES[block.level - 1],
          ]}
        >
          <InlineText source={getLastChunk(block)} />
        </AppText>
      );
    case 'math': {
      const source = getLastChunk(block);
      const fallback = <AppText {...textProps}>{source}</AppText>;
      return block.isClosed ? (
        <LazyFormula
          tex={source.slice(2, -2).trim()}
          isDisplay
          isBlock
          fallback={fallback}
        />
      ) : (
        fallback
      );
    }
    case 'code':
      return <CodeBlock language={block.language} chunks={block.chunks} />;
    case 'table':
      return <TableBlock lines={block.chunks} />;
    case 'rule':
      return <Divider />;
  }
}

export const MarkdownBlock = memo(function MarkdownBlock({
  block,
  isFirst,
}: MarkdownBlockProps): ReactElement {
  const { blockGap } = useContext(AppearanceContext);
  const { containers, continuedCount } = block;
  const gutters = containers.map((container, index) => (
    <ContainerGutter
      key={index}
      container={container}
      isOpening={index >= continuedCount}
    />
  ));
  const isInList = containers.some(container => container.kind === 'item');
  const gap =
    (isInList ? blockGap / 2 : blockGap) +
    (block.kind === 'heading' ? SPACING.xs : 0);
  // The gap lies inside the continued containers, so that the bar of a quote is unbroken.
  return (
    <View style={styles.row}>
      {gutters.slice(0, continuedCount)}
      <View style={[styles.row, styles.fill, !isFirst && { marginTop: gap }]}>
        {gutters.slice(continuedCount)}
        <View style={styles.fill}>
          <BlockBody block={block} />
        </View>
      </View>
    </View>
  );
});

const HEADING_SIZES = [
  { fontSize: 22, lineHeight: 28 },
  { fontSize: 19, lineHeight: 26 },
  { fontSize: 17, lineHeight: 24 },
];

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  heading: { fontFamily: FONTS.semiBold },
  naturalLineHeight: { lineHeight: undefined },
});
