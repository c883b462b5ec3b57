import Mountain from 'lucide-react-native/icons/mountain';
import Puzzle from 'lucide-react-native/icons/puzzle';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { EmptyState } from '../../components/shared/EmptyState';
import { ExampleList } from '../../components/shared/ExampleList';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { TASK_VISUALS } from '../../components/visual/taskVisuals';
import { useConversation } from '../../hooks/useConversation';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { PhotoCard } from './PhotoCard';

/** A photo that has no question yet, and questions to try. */
export function PhotoSuggestions({
  imageUri,
}: {
  imageUri: string;
}): ReactElement {
  const { t } = useTranslation('image');
  const { isWide } = useBreakpoint();
  const sendMessage = useConversation('image', state => state.sendMessage);
  const examples = (
    <ExampleList
      accent="image"
      examples={[
        { icon: ScanSearch, text: t('suggestions.identify') },
        { icon: Mountain, text: t('suggestions.describe') },
        { icon: ScanText, text: t('suggestions.read') },
        { icon: Puzzle, text: t('suggestions.solve') },
      ]}
      onSelect={sendMessage}
    />
  );
  // On a wide window the photo has its own pane.
  return isWide ? (
    <EmptyState
      {...TASK_VISUALS.image}
      title={t('question.title')}
      message={t('question.message')}
    >
      {examples}
    </EmptyState>
  ) : (
    <ScreenScroll>
      <PhotoCard imageUri={imageUri} style={styles.card} />
      <SectionHeading title={t('suggestionsTitle')} />
      {examples}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', aspectRatio: 4 / 3 },
});
