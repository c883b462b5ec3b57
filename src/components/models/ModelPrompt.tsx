import { useNavigation } from '@react-navigation/native';
import Boxes from 'lucide-react-native/icons/boxes';
import Cpu from 'lucide-react-native/icons/cpu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppContext';
import { SPACING } from '../../theme/tokens';
import type { Model, Task } from '../../types/model';
import { AppText } from '../shared/AppText';
import { Button, type ButtonProps } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { Panel } from '../shared/Panel';
import { TASK_VISUALS } from '../visual/taskVisuals';
import { DownloadProgress } from './DownloadProgress';
import { LoadStatus } from './LoadStatus';
import { useLoadModel } from './useLoadModel';

export interface ModelPromptProps {
  task: Task;
  /** The model of this task that is loading or has failed to load. */
  pendingModel: Model | null;
  hasUsableModel: boolean;
  onChooseModel: () => void;
}

interface PromptContent {
  title: string;
  message: string;
  action?: ButtonProps;
}

function usePromptContent({
  task,
  pendingModel,
  hasUsableModel,
  onChooseModel,
}: ModelPromptProps): PromptContent {
  const { t } = useTranslation('models');
  const navigation = useNavigation();
  const hasFailed = useAppStore(
    'session',
    ({ session }) => session.status === 'failed',
  );

  if (pendingModel !== null && hasFailed) {
    return {
      title: t('load.failedTitle'),
      message: t('load.failedMessage'),
      action: {
        label: t('load.chooseAnother'),
        icon: Cpu,
        onPress: onChooseModel,
      },
    };
  }
  if (pendingModel !== null) {
    return {
      title: t('load.title', { name: pendingModel.name }),
      message: t('load.message'),
    };
  }
  if (hasUsableModel) {
    return {
      title: t('frame.chooseTitle'),
      message: t('frame.chooseMessage'),
      action: { label: t('frame.choose'), icon: Cpu, onPress: onChooseModel },
    };
  }
  return {
    title: t('frame.downloadTitle'),
    message: t(`frame.downloadMessages.${task}`),
    action: {
      label: t('frame.goToModels'),
      icon: Boxes,
      onPress: () => navigation.navigate('Models'),
    },
  };
}

/** Fills a task screen that has no loaded model. */
export function ModelPrompt(props: ModelPromptProps): ReactElement {
  const { task, pendingModel, hasUsableModel } = props;
  const { t } = useTranslation('models');
  const loadModel = useLoadModel();
  const content = usePromptContent(props);
  const download = useAppStore('models', ({ models }) =>
    models.find(
      model => model.state === 'downloading' && model.tasks.includes(task),
    ),
  );

  if (download !== undefined && pendingModel === null && !hasUsableModel) {
    return (
      <EmptyState
        {...TASK_VISUALS[task]}
        title={t('frame.downloadingTitle')}
        message={t('frame.downloadingMessage')}
      >
        <Panel>
          <AppText variant="title">{download.name}</AppText>
          <DownloadProgress model={download} />
        </Panel>
        {content.action && <Button {...content.action} variant="outlined" />}
      </EmptyState>
    );
  }
  return (
    <EmptyState {...TASK_VISUALS[task]} {...content}>
      {pendingModel && (
        <Panel>
          <LoadStatus onRetry={loadModel} />
        </Panel>
      )}
    </EmptyState>
  );
}

/** The same prompt in the size of a bottom bar. After a failure, the app bar offers the other models. */
export function CompactModelPrompt(props: ModelPromptProps): ReactElement {
  const loadModel = useLoadModel();
  const { title, action } = usePromptContent(props);
  if (props.pendingModel !== null) {
    return (
      <View style={styles.bar}>
        <AppText variant="label" role="heading">
          {title}
        </AppText>
        <LoadStatus onRetry={loadModel} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <AppText variant="label" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  // The title takes the spare width of a shared row; a button on its own row fills it.
  title: { flexGrow: 1000, flexShrink: 1 },
  action: { flexGrow: 1 },
});
