import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  /** The question, such as "Delete this conversation?". */
  title: string;
  /** The consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Runs before `onClose`. */
  onConfirm: () => void;
  /** Runs after either answer. */
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const handleConfirm = (): void => {
    onConfirm();
    sheetProps.onClose();
  };
  return (
    <Sheet
      {...sheetProps}
      accent={isDestructive ? 'error' : 'primary'}
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            label={cancelLabel ?? t('cancel')}
            onPress={sheetProps.onClose}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            onPress={handleConfirm}
          />
        </ButtonRow>
      }
    >
      <AppText variant="message" tone="muted">
        {message}
      </AppText>
    </Sheet>
  );
}
