import CircleStop from 'lucide-react-native/icons/circle-stop';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../../hooks/useErrorText';
import type { CommandEntry } from '../../store/commandLog';
import { SPACING } from '../../theme/tokens';
import { UserBubble } from '../chat/UserBubble';
import { NoticePanel } from '../shared/NoticePanel';
import { StatusPill } from '../shared/StatusPill';

interface CommandTurnProps<Result> {
  entry: CommandEntry<Result>;
  task: 'actions' | 'garden';
  renderResults: (results: Result[], durationMs: number) => ReactNode;
  onRetry: (command: string) => void;
}

/** One command and what came of it. */
export function CommandTurn<Result>({
  entry,
  task,
  renderResults,
  onRetry,
}: CommandTurnProps<Result>): ReactElement {
  const { t } = useTranslation(['actions', 'garden', 'common']);
  const getErrorText = useErrorText();
  const { command, outcome } = entry;
  const retryActions = [
    { label: t('common:retry'), onPress: () => onRetry(command) },
  ];

  function renderOutcome(): ReactNode {
    switch (outcome.status) {
      case 'working':
        return (
          <StatusPill
            isBusy
            accent={task}
            label={t('command.working')}
            style={styles.progress}
          />
        );
      case 'understood':
        return renderResults(outcome.results, outcome.durationMs);
      case 'stopped':
        return (
          <NoticePanel
            icon={CircleStop}
            message={t('command.stopped')}
            actions={retryActions}
          />
        );
      case 'failed':
        return (
          <NoticePanel
            kind="error"
            message={getErrorText(outcome.error)}
            actions={retryActions}
          />
        );
      case 'noAction':
      case 'invalidOutput':
        return (
          <NoticePanel
            kind="warning"
            icon={Lightbulb}
            title={t(`${task}:hint.title`)}
            message={t(`${task}:hint.body`)}
          />
        );
    }
  }

  return (
    <View style={styles.turn}>
      <UserBubble text={command} />
      {renderOutcome()}
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { gap: SPACING.md },
  progress: { alignSelf: 'flex-start' },
});
