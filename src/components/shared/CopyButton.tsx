import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../hooks/useAppContext';
import { IconButton } from './IconButton';

const CONFIRMATION_MS = 1500;

interface CopyButtonProps {
  text: string;
  /** Accessible name; defaults to "Copy". */
  label?: string;
}

/** Copies `text`, and briefly shows a check mark. */
export function CopyButton({ text, label }: CopyButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard, haptics } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) {
      return;
    }
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  const copyText = (): void => {
    clipboard.copyText(text);
    haptics.trigger('light');
    AccessibilityInfo.announceForAccessibility(t('copied'));
    setIsCopied(true);
  };

  return (
    <IconButton
      icon={isCopied ? Check : Copy}
      accent={isCopied ? 'success' : undefined}
      variant="plain"
      label={label ?? t('copy')}
      onPress={copyText}
    />
  );
}
