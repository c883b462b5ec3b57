import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppContext';
import type { EngineSettings } from '../../types/engine';
import type { ButtonProps } from '../shared/Button';
import { NoticePanel } from '../shared/NoticePanel';
import { useLoadModel } from './useLoadModel';

const MIN_RECOVERY_CONTEXT_LENGTH = 512;

/** Explains that the previous process died during a load, and offers a lighter one. */
export function InterruptedLoadPanel(): ReactElement | null {
  const { t } = useTranslation('models');
  const loadModel = useLoadModel();
  const interruptedLoad = useAppStore(
    'session',
    state => state.interruptedLoad,
  );
  const dismissInterruptedLoad = useAppStore(
    'session',
    state => state.dismissInterruptedLoad,
  );
  const overridesByModel = useAppStore(
    'settings',
    state => state.engineOverridesByModel,
  );
  const setEngineOverrides = useAppStore(
    'settings',
    state => state.setEngineOverrides,
  );
  const model = useAppStore('models', ({ models }) =>
    models.find(
      ({ id, state }) => id === interruptedLoad?.modelId && state === 'ready',
    ),
  );

  if (interruptedLoad === null || model === undefined) {
    return null;
  }
  const loadWithOverrides = (overrides: Partial<EngineSettings>): void => {
    setEngineOverrides(model.id, {
      ...overridesByModel[model.id],
      ...overrides,
    });
    void loadModel(model);
  };

  const { backend, contextLength } = interruptedLoad.settings;
  const recoveryActions: ButtonProps[] = [];
  if (backend === 'gpu') {
    recoveryActions.push({
      label: t('interruptedLoad.useCpu'),
      onPress: () => loadWithOverrides({ backend: 'cpu' }),
    });
  }
  if (contextLength > MIN_RECOVERY_CONTEXT_LENGTH) {
    const smallerLength = Math.max(
      MIN_RECOVERY_CONTEXT_LENGTH,
      Math.floor(contextLength / 2),
    );
    recoveryActions.push({
      label: t('interruptedLoad.useSmallerContext'),
      onPress: () => loadWithOverrides({ contextLength: smallerLength }),
    });
  }

  return (
    <NoticePanel
      kind="warning"
      title={t('interruptedLoad.title', { name: model.name })}
      message={t(
        recoveryActions.length > 0
          ? 'interruptedLoad.message'
          : 'interruptedLoad.messageWithoutRemedy',
      )}
      actions={[
        ...recoveryActions,
        {
          label: t('interruptedLoad.dismiss'),
          variant: 'text',
          onPress: dismissInterruptedLoad,
        },
      ]}
    />
  );
}
