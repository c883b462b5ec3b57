import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { toAppError } from '../../utils/appError';
import { ScreenFrame } from '../layout/ScreenFrame';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import { Panel } from './Panel';

/** Replaces the screens after a rendering error. Needs the theme, i18n, safe-area and keyboard providers above it. */
export function CrashFallback({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame hasGrid>
      <EmptyState
        icon={TriangleAlert}
        accent="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{
          label: t('crash.restart'),
          icon: RefreshCw,
          onPress: resetErrorBoundary,
        }}
      >
        <Panel>
          <AppText variant="overline">{t('crash.details')}</AppText>
          <AppText variant="mono" tone="muted" selectable numberOfLines={6}>
            {toAppError(error).message}
          </AppText>
        </Panel>
      </EmptyState>
    </ScreenFrame>
  );
}
