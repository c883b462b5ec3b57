import Play from 'lucide-react-native/icons/play';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/shared/Button';
import { GenerationParamsSheet } from '../../components/shared/GenerationParamsSheet';
import { IconButton } from '../../components/shared/IconButton';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { getRecommendedParams } from '../../services/inference/generationParams';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import type { Model } from '../../types/model';

export function RunControls({ model }: { model: Model }): ReactElement {
  const { t } = useTranslation(['promptLab', 'common']);
  const { isNarrow, isWide } = useBreakpoint();
  const { haptics } = useServices();
  const params = useAppStore('promptLab', state => state.draft.params);
  const hasInput = useAppStore(
    'promptLab',
    state => state.draft.input.trim() !== '',
  );
  const isRunning = useAppStore('promptLab', state => state.liveRun !== null);
  const updateDraft = useAppStore('promptLab', state => state.updateDraft);
  const runDraft = useAppStore('promptLab', state => state.runDraft);
  const stopRun = useAppStore('promptLab', state => state.stopRun);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const recommendedParams = getRecommendedParams(model);
  const ParamsButton = isNarrow ? IconButton : Button;

  const mainButtonStyle = isWide ? styles.wideButton : styles.mainButton;

  const startRun = (): void => {
    Keyboard.dismiss();
    haptics.trigger('light');
    void runDraft();
  };

  return (
    <View style={styles.row}>
      <ParamsButton
        variant="outlined"
        icon={SlidersHorizontal}
        label={t('common:params.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isRunning ? (
        <Button
          variant="destructive"
          icon={Square}
          label={t('common:stop')}
          onPress={stopRun}
          style={mainButtonStyle}
        />
      ) : (
        <Button
          icon={Play}
          label={t('run')}
          isDisabled={!hasInput}
          onPress={startRun}
          style={mainButtonStyle}
        />
      )}
      <GenerationParamsSheet
        isOpen={isSheetOpen}
        accent="promptLab"
        subtitle={model.name}
        params={params ?? recommendedParams}
        recommendedParams={recommendedParams}
        onChange={changedParams => updateDraft({ params: changedParams })}
        onReset={() => updateDraft({ params: null })}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
  wideButton: { minWidth: 260, marginLeft: 'auto' },
});
