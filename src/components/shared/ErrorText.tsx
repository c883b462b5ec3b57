import type { ReactElement } from 'react';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { AppText } from './AppText';

/** An error beside the control that caused it. Screen readers announce it. */
export function ErrorText({ text }: { text: string }): ReactElement {
  useIosAnnouncement(text);
  return (
    <AppText variant="caption" tone="error" role="alert" aria-live="polite">
      {text}
    </AppText>
  );
}
