import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { getLinkTarget } from '../../services/markdown/linkTarget';
import { createThemedStyles } from '../../theme/createThemedStyles';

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
  const openLink = useOpenLink();
  const url = getLinkTarget(href);
  if (url === null) {
    return <>{children}</>;
  }
  return (
    <Text role="link" style={styles.link} onPress={() => openLink(url)}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  link: { color: accents.primary.color, textDecorationLine: 'underline' },
}));
