import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { IconCircle } from '../visual/IconCircle';
import {
  OrbitIllustration,
  type OrbitIllustrationProps,
} from '../visual/OrbitIllustration';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

const LARGE_ILLUSTRATION_MIN_HEIGHT = 700;

interface EmptyStateProps extends Omit<OrbitIllustrationProps, 'size'> {
  title: string;
  /** One sentence. */
  message: string;
  action?: ButtonProps;
  /** `page` fills its parent and scrolls; `inline` is a small block for a list, a sheet or a scroll view. */
  variant?: 'page' | 'inline';
  /** Below the text, such as an ExampleList. */
  children?: ReactNode;
}

/** @example <EmptyState {...TASK_VISUALS.image} title={title} message={message} action={{ label, onPress }} /> */
export function EmptyState({
  title,
  message,
  action,
  variant = 'page',
  children,
  ...illustrationProps
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const isPage = variant === 'page';
  // With large text or in landscape on a phone, a full illustration would push the action out of view.
  const { isNarrow, isShort } = useBreakpoint();
  const isSpacious = isPage && !isNarrow;
  const { icon, accent, satellites } = illustrationProps;
  const hasOrbit = !isNarrow && (isPage || satellites !== undefined);
  const hasLargeIllustration =
    isPage && height >= LARGE_ILLUSTRATION_MIN_HEIGHT && !children;
  const content = (
    <View style={styles.content}>
      {!isShort && (
        <View style={[styles.illustration, hasOrbit && styles.orbit]}>
          {hasOrbit ? (
            <OrbitIllustration
              {...illustrationProps}
              size={hasLargeIllustration ? 196 : 132}
            />
          ) : (
            <IconCircle icon={icon} accent={accent} size={56} />
          )}
        </View>
      )}
      <AppText
        variant={isSpacious ? 'headline' : 'title'}
        role="heading"
        isCentered
      >
        {title}
      </AppText>
      <AppText
        variant={isSpacious ? 'message' : 'body'}
        tone="muted"
        isCentered
      >
        {message}
      </AppText>
      {(action || children) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {children}
        </View>
      )}
    </View>
  );
  return isPage ? (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      {content}
    </ScrollView>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  illustration: { alignItems: 'center', marginBottom: SPACING.xs },
  orbit: { marginBottom: SPACING.lg },
  actions: { gap: SPACING.sm, marginTop: SPACING.lg },
});
