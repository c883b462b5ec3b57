import FileBox from 'lucide-react-native/icons/file-box';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { Chip } from '../../components/shared/Chip';
import { Divider } from '../../components/shared/Divider';
import { ErrorText } from '../../components/shared/ErrorText';
import { IconButton } from '../../components/shared/IconButton';
import { ListRow } from '../../components/shared/ListRow';
import { Panel } from '../../components/shared/Panel';
import { TextField } from '../../components/shared/TextField';
import { TASK_VISUALS } from '../../components/visual/taskVisuals';
import { useAppStore } from '../../hooks/useAppContext';
import {
  listAllowedTasks,
  type ImportDraft,
} from '../../services/models/importDraft';
import { SPACING } from '../../theme/tokens';
import type { Task } from '../../types/model';
import { formatBytes } from '../../utils/format';
import type { ImportFormState } from './useImportForm';

interface ImportFormProps {
  draft: ImportDraft;
  form: ImportFormState;
  isCopying: boolean;
}

export function ImportForm({
  draft,
  form,
  isCopying,
}: ImportFormProps): ReactElement {
  const { t } = useTranslation(['models', 'common']);
  const pickProjector = useAppStore(
    'models',
    state => state.pickImportProjector,
  );
  const removeProjector = useAppStore(
    'models',
    state => state.removeImportProjector,
  );
  const { weights, projector } = draft;
  const { fields, errors, changeFields } = form;
  const facts = [
    formatBytes(weights.sizeBytes),
    weights.promptFormat === 'functionGemma'
      ? t('import.detectedFunctionGemma')
      : weights.architecture,
    weights.supportsThinking && t('abilities.thinking'),
  ];

  function toggleTask(task: Task): void {
    changeFields({
      tasks: fields.tasks.includes(task)
        ? fields.tasks.filter(other => other !== task)
        : [...fields.tasks, task],
    });
  }

  return (
    <>
      <Panel>
        <ListRow
          icon={FileBox}
          accent="primary"
          title={weights.fileName}
          description={facts.filter(Boolean).join(' · ')}
        />
        <Divider />
        {projector === undefined ? (
          <ListRow
            icon={ImagePlus}
            title={t('import.projector')}
            description={t('import.projectorHint')}
            isDisabled={isCopying}
            onPress={pickProjector}
          />
        ) : (
          <ListRow
            icon={ImagePlus}
            accent="image"
            title={projector.fileName}
            description={formatBytes(projector.sizeBytes)}
            trailing={
              <IconButton
                icon={X}
                variant="plain"
                label={t('import.removeProjector')}
                onPress={removeProjector}
              />
            }
          />
        )}
      </Panel>
      <TextField
        label={t('import.name')}
        value={fields.name}
        error={errors.name}
        onChangeText={name => changeFields({ name })}
        autoCorrect={false}
      />
      <View>
        <AppText variant="label">{t('import.tasks')}</AppText>
        <View style={styles.tasks}>
          {listAllowedTasks(draft).map(task => (
            <Chip
              key={task}
              role="checkbox"
              label={t(`common:tasks.${task}`)}
              icon={TASK_VISUALS[task].icon}
              accent={task}
              isSelected={fields.tasks.includes(task)}
              onPress={() => toggleTask(task)}
            />
          ))}
        </View>
        {errors.tasks !== undefined && <ErrorText text={errors.tasks} />}
      </View>
      <TextField
        label={t('import.contextLength')}
        hint={t('import.contextHint', { memory: form.memory })}
        value={fields.contextText}
        error={errors.contextLength}
        onChangeText={contextText => changeFields({ contextText })}
        inputMode="numeric"
      />
    </>
  );
}

const styles = StyleSheet.create({
  tasks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
