import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppContext';
import { useLoadedModel } from '../../hooks/useLoadedModel';
import type { Task } from '../../types/model';
import { AppBar, type AppBarProps } from '../layout/AppBar';
import { ScreenFrame } from '../layout/ScreenFrame';
import { ModelPickerSheet } from './ModelPickerSheet';
import { CompactModelPrompt, ModelPrompt } from './ModelPrompt';
import { useHasUsableModel } from './useHasUsableModel';

interface TaskFrameProps {
  task: Task;
  /** Defaults to the task's name. */
  title?: string;
  /** App bar actions, shown with or without a model. */
  actions?: AppBarProps['actions'];
  /** Shown only while a model for the task is loaded. */
  bottomBar?: ReactNode;
  /** Keeps `children` without a model, and shows a compact model prompt in place of `bottomBar`. */
  isContentAlwaysVisible?: boolean;
  hasGrid?: boolean;
  /** Unmounted without a model, so render sheets beside the frame and keep drafts above it. */
  children: ReactNode;
}

/** The root of a task screen: the app bar with the model picker, and the states without a loaded model. */
export function TaskFrame({
  task,
  title,
  actions,
  bottomBar,
  isContentAlwaysVisible = false,
  hasGrid = false,
  children,
}: TaskFrameProps): ReactElement {
  const { t } = useTranslation(['models', 'common']);
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasUsableModel = useHasUsableModel(task);
  const loadedModel = useLoadedModel(task);
  const sessionModel = useAppStore('session', ({ session }) =>
    session.status !== 'idle' && session.model.tasks.includes(task)
      ? session.model
      : null,
  );

  const openPicker = (): void => setIsPickerOpen(true);
  const closePicker = (): void => setIsPickerOpen(false);
  const overline =
    sessionModel?.name ??
    t(hasUsableModel ? 'frame.notLoaded' : 'frame.noModel');
  const promptProps = {
    task,
    pendingModel: sessionModel,
    hasUsableModel,
    onChooseModel: openPicker,
  };
  const isContentVisible = loadedModel !== null || isContentAlwaysVisible;
  const barWithoutModel = isContentAlwaysVisible && (
    <CompactModelPrompt {...promptProps} />
  );

  return (
    <>
      <ScreenFrame
        appBar={
          <AppBar
            title={title ?? t(`common:tasks.${task}`)}
            overline={overline}
            overlineLabel={t('frame.changeModel', { current: overline })}
            onOverlinePress={openPicker}
            onBack={navigation.goBack}
            actions={actions}
          />
        }
        bottomBar={loadedModel === null ? barWithoutModel : bottomBar}
        hasGrid={hasGrid || !isContentVisible}
      >
        {isContentVisible ? children : <ModelPrompt {...promptProps} />}
      </ScreenFrame>
      <ModelPickerSheet
        task={task}
        isOpen={isPickerOpen}
        onLoaded={closePicker}
        onClose={closePicker}
      />
    </>
  );
}
