import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { getLinkTarget } from '../../services/markdown/linkTarget';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppError } from '../../utils/appError';

interface MarkdownLinkProps {
  href: string;
  children: ReactNode;
}

/** A link that the app must not open is plain text. */
export function MarkdownLink({
  href,
  children,
}: MarkdownLinkProps): ReactElement {
  const styles = useStyles();
  const { links } = useServices();
  const showError = useAppStore('notices', state => state.showError);
  const url = getLinkTarget(href);
  if (url === null) {
    return <>{children}</>;
  }
  const openLink = async (): Promise<void> => {
    if (!(await links.openUrl(url))) {
      throw new AppError('linkUnavailable', 'No app handles the link');
    }
  };
  return (
    <Text
      role="link"
      style={styles.link}
      onPress={() => openLink().catch(showError)}
    >
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  link: { color: accents.primary.color, textDecorationLine: 'underline' },
}));
