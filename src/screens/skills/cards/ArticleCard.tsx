import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { IconButton } from '../../../components/shared/IconButton';
import { Panel } from '../../../components/shared/Panel';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADII, SPACING } from '../../../theme/tokens';
import { useBreakpoint } from '../../../theme/useBreakpoint';
import type { PayloadOfKind } from '../../../types/toolPayload';
import { truncateText } from '../../../utils/text';
import { SKILL_VISUALS } from '../skillVisuals';
import { useOpenWebPage } from '../useOpenWebPage';
import { StepHeader } from './StepHeader';
import { useThumbnailUri } from './useThumbnailUri';

const MAX_EXTRACT_LENGTH = { compact: 240, wide: 600 };

interface ArticleCardProps {
  messageId: string;
  payload: PayloadOfKind<'article'>;
  onShowDetails: () => void;
}

export function ArticleCard({
  messageId,
  payload: { title, extract, url },
  onShowDetails,
}: ArticleCardProps): ReactElement {
  const { t } = useTranslation('skills');
  const styles = useStyles();
  const { isNarrow, isWide } = useBreakpoint();
  const openWebPage = useOpenWebPage();
  const thumbnailUri = useThumbnailUri(messageId);
  return (
    <Panel accent={SKILL_VISUALS.wikipedia.accent}>
      <StepHeader
        {...SKILL_VISUALS.wikipedia}
        overline={t('builtIn.wikipedia.name')}
        onShowDetails={onShowDetails}
        trailing={
          <IconButton
            variant="plain"
            icon={ExternalLink}
            label={t('article.open', { title })}
            onPress={() => openWebPage(url)}
            style={styles.link}
          />
        }
      />
      <View style={[styles.body, isNarrow && styles.stackedBody]}>
        <View style={[styles.text, !isNarrow && styles.fill]}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText tone="muted" selectable>
            {truncateText(
              extract,
              MAX_EXTRACT_LENGTH[isWide ? 'wide' : 'compact'],
            )}
          </AppText>
          <AppText variant="caption" tone="muted">
            {t('article.license')}
          </AppText>
        </View>
        {thumbnailUri !== null && (
          <Image
            accessible
            role="img"
            aria-label={t('article.thumbnail', { title })}
            source={{ uri: thumbnailUri }}
            style={styles.thumbnail}
          />
        )}
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: { marginRight: -SPACING.sm },
  body: { flexDirection: 'row', gap: SPACING.md },
  stackedBody: { flexDirection: 'column-reverse' },
  text: { gap: SPACING.xs },
  fill: { flex: 1 },
  // Many diagrams are dark lines on a transparent background.
  thumbnail: {
    width: 84,
    height: 106,
    borderRadius: RADII.button,
    backgroundColor: colors.thumb,
  },
}));
