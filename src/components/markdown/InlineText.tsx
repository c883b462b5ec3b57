import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import {
  lexInline,
  type InlineToken,
} from '../../services/markdown/inlineTokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { FONTS } from '../../theme/typography';
import { LazyFormula } from './LazyFormula';
import { MarkdownLink } from './MarkdownLink';

interface Emphasis {
  isBold: boolean;
  isItalic: boolean;
}

function getFontFamily({ isBold, isItalic }: Emphasis): string {
  if (isItalic) {
    return isBold ? FONTS.boldItalic : FONTS.italic;
  }
  return FONTS.semiBold;
}

/** An image is never fetched: it becomes a link to its address. */
function ImageLink({
  href,
  description,
}: {
  href: string;
  description: string;
}): ReactElement {
  const { t } = useTranslation('markdown');
  return (
    <MarkdownLink href={href}>
      {description === '' ? t('image') : t('namedImage', { description })}
    </MarkdownLink>
  );
}

function renderTokens(
  tokens: InlineToken[],
  emphasis: Emphasis,
  styles: ReturnType<typeof useStyles>,
): ReactNode[] {
  return tokens.map((token, index) => {
    const renderChildren = (childEmphasis = emphasis): ReactNode[] =>
      renderTokens(
        (token as { tokens: InlineToken[] }).tokens,
        childEmphasis,
        styles,
      );
    switch (token.type) {
      case 'strong':
      case 'em': {
        const childEmphasis = {
          ...emphasis,
          [token.type === 'em' ? 'isItalic' : 'isBold']: true,
        };
        return (
          <Text
            key={index}
            style={{ fontFamily: getFontFamily(childEmphasis) }}
          >
            {renderChildren(childEmphasis)}
          </Text>
        );
      }
      case 'del':
        // In "5~10 or 20~30", a single tilde marks a range.
        return token.raw.startsWith('~~') ? (
          <Text key={index} style={styles.deleted}>
            {renderChildren()}
          </Text>
        ) : (
          ['~', renderChildren(), '~']
        );
      case 'codespan':
        return (
          <Text key={index} style={styles.code}>
            {token.text}
          </Text>
        );
      case 'link':
        return (
          <MarkdownLink key={index} href={token.href}>
            {renderChildren()}
          </MarkdownLink>
        );
      case 'image':
        return (
          <ImageLink key={index} href={token.href} description={token.text} />
        );
      case 'math':
        return (
          <LazyFormula
            key={index}
            tex={token.tex}
            isDisplay={token.isDisplay}
            isBlock={false}
            fallback={<>{token.raw}</>}
          />
        );
      case 'br':
        return '\n';
      case 'escape':
        return token.text;
      default:
        return token.raw;
    }
  });
}

/** The spans of `source`, for use inside a Text. */
export const InlineText = memo(function InlineText({
  source,
}: {
  source: string;
}): ReactElement {
  return (
    <>
      {renderTokens(
        lexInline(source),
        { isBold: false, isItalic: false },
        useStyles(),
      )}
    </>
  );
});

const useStyles = createThemedStyles(({ accents }) => ({
  deleted: { textDecorationLine: 'line-through' },
  code: {
    fontFamily: FONTS.mono,
    fontSize: 14,
    fontVariant: ['no-contextual'],
    backgroundColor: accents.neutral.tint,
  },
}));
