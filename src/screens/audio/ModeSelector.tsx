import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/shared/ListRow';
import { Panel } from '../../components/shared/Panel';
import { SegmentedControl } from '../../components/shared/SegmentedControl';
import { useAppStore } from '../../hooks/useAppContext';
import { getLanguageName } from '../../services/audio/languages';
import { useScribeActions } from './useScribeActions';

interface ModeSelectorProps {
  onLanguagePress: () => void;
}

export function ModeSelector({
  onLanguagePress,
}: ModeSelectorProps): ReactElement {
  const { t } = useTranslation('audio');
  const { setOptions } = useScribeActions();
  const { mode, targetLang } = useAppStore(
    'transcripts',
    state => state.options,
  );
  return (
    <>
      <SegmentedControl
        label={t('mode.label')}
        accent="audio"
        options={[
          { value: 'transcribe', label: t('mode.transcribe') },
          { value: 'translate', label: t('mode.translate') },
        ]}
        value={mode}
        onChange={value => setOptions({ mode: value })}
      />
      {mode === 'translate' && (
        <Panel style={styles.languagePanel}>
          <ListRow
            icon={Languages}
            accent="audio"
            title={t('language.change', {
              language: getLanguageName(targetLang),
            })}
            onPress={onLanguagePress}
          />
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({ languagePanel: { paddingVertical: 0 } });
