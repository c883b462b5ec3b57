import CircleStop from 'lucide-react-native/icons/circle-stop';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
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
  /** What a screen reader announces when the results arrive. */
  describeResults: (results: Result[]) => string;
  onRetry: (command: string) => void;
}

/** One command and what came of it. */
export function CommandTurn<Result>({
  entry,
  task,
  renderResults,
  describeResults,
  onRetry,
}: CommandTurnProps<Result>): ReactElement {
  const { t } = useTranslation(['actions', 'garden', 'common']);
  const getErrorText = useErrorText();
  const { command, outcome } = entry;
  const retryActions = [
    { label: t('common:retry'), onPress: () => onRetry(command) },
  ];

  function describeOutcome(): string {
    switch (outcome.status) {
      case 'working':
        return t('command.working');
      case 'understood':
        return describeResults(outcome.results);
      case 'stopped':
        return t('command.stopped');
      case 'failed':
        return getErrorText(outcome.error);
      case 'noAction':
      case 'invalidOutput':
        return t(`${task}:hint.title`);
    }
  }

  const description = describeOutcome();
  useAnnouncement(description);

  function renderOutcome(): ReactNode {
    switch (outcome.status) {
      case 'working':
        return (
          <StatusPill
            isBusy
            accent={task}
            label={description}
            style={styles.progress}
          />
        );
      case 'understood':
        return renderResults(outcome.results, outcome.durationMs);
      case 'stopped':
        return (
          <NoticePanel
            isAnnounced={false}
            icon={CircleStop}
            message={description}
            actions={retryActions}
          />
        );
      case 'failed':
        return (
          <NoticePanel
            isAnnounced={false}
            kind="error"
            message={description}
            actions={retryActions}
          />
        );
      case 'noAction':
      case 'invalidOutput':
        return (
          <NoticePanel
            isAnnounced={false}
            kind="warning"
            icon={Lightbulb}
            title={description}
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
