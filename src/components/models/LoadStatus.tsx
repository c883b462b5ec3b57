import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppContext';
import { useErrorText } from '../../hooks/useErrorText';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { SPACING } from '../../theme/tokens';
import type { Model } from '../../types/model';
import { ProgressBar } from '../visual/ProgressBar';
import { CardActionRow } from './CardActionRow';

interface LoadStatusProps {
  /** Starts the load again, after a failure or once it is slow. */
  onRetry: (model: Model) => void;
}

/** The progress or the failure of the session's load. Null in every other state. */
export function LoadStatus({ onRetry }: LoadStatusProps): ReactElement | null {
  const { t } = useTranslation(['models', 'common']);
  const getErrorText = useErrorText();
  const session = useAppStore('session', state => state.session);
  const unloadModel = useAppStore('session', state => state.unloadModel);
  const showError = useAppStore('notices', state => state.showError);

  useIosAnnouncement(
    session.status === 'loading' && session.isSlow ? t('load.slow') : undefined,
  );
  if (session.status === 'idle' || session.status === 'ready') {
    return null;
  }
  const retry = {
    label: t('common:retry'),
    onPress: () => onRetry(session.model),
  };
  if (session.status === 'failed') {
    return (
      <CardActionRow
        note={getErrorText(session.error)}
        tone="error"
        actions={[retry]}
      />
    );
  }

  const cancel = {
    label: t('common:cancel'),
    onPress: () => unloadModel().catch(showError),
  };
  return (
    <View style={styles.container}>
      <ProgressBar
        progress={session.progress}
        label={t('load.title', { name: session.model.name })}
        accent={session.isSlow ? 'warning' : 'primary'}
      />
      {session.isSlow ? (
        <CardActionRow
          note={t('load.slow')}
          tone="warning"
          actions={[retry, cancel]}
        />
      ) : (
        <CardActionRow note={t('load.progress')} actions={[cancel]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
