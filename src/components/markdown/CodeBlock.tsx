import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { highlightCode } from '../../services/markdown/highlightCode';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { CopyButton } from '../shared/CopyButton';
import { GroupedList } from './GroupedList';

interface CodeBlockProps {
  language: string;
  /** Every line is preceded by a line break. */
  chunks: string[];
}

const CodeChunk = memo(function CodeChunk({
  chunk,
  language,
}: {
  chunk: string;
  language: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="code" selectable style={styles.code}>
      {highlightCode(chunk.replace(/^\n/, ''), language).map(
        ({ role, text }, index) =>
          role === 'plain' ? (
            text
          ) : (
            <Text key={index} style={styles[role]}>
              {text}
            </Text>
          ),
      )}
    </AppText>
  );
});

export function CodeBlock({ language, chunks }: CodeBlockProps): ReactElement {
  const { t } = useTranslation('markdown');
  const styles = useStyles();
  const renderChunk = useCallback(
    (chunk: string) => <CodeChunk chunk={chunk} language={language} />,
    [language],
  );
  return (
    <View style={styles.block}>
      <View style={styles.header}>
        <AppText variant="overline" numberOfLines={1} style={styles.language}>
          {language || t('code')}
        </AppText>
        <CopyButton text={chunks.join('').slice(1)} label={t('copyCode')} />
      </View>
      <ScrollView horizontal contentContainerStyle={styles.lines}>
        <GroupedList items={chunks} renderItem={renderChunk} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  block: {
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.code,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
    paddingLeft: SPACING.md,
  },
  language: { flex: 1 },
  lines: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  // Without this, JetBrains Mono draws === and != as single symbols.
  code: { fontVariant: ['no-contextual'] },
  comment: { color: colors.muted },
  keyword: { color: accents.skills.color },
  string: { color: accents.image.color },
  number: { color: accents.success.color },
  function: { color: accents.warning.color },
  type: { color: accents.actions.color },
}));
