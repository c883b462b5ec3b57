import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DownloadSheet } from '../../components/models/DownloadSheet';
import { ModelCondition } from '../../components/models/ModelCondition';
import { ModelStatusPill } from '../../components/models/ModelStatusPill';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { Panel } from '../../components/shared/Panel';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { recommendModel } from '../../services/models/modelList';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { formatBytes } from '../../utils/format';

/** Offers the best model that fits, and follows the first download. Null once a model is ready. */
export function RecommendationCard(): ReactElement | null {
  const { t } = useTranslation(['home', 'models']);
  const { totalMemoryBytes } = useServices().device;
  const { isWide } = useBreakpoint();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const models = useAppStore('models', state => state.models);
  const model =
    models.find(({ state }) => state !== 'absent') ??
    recommendModel(models, totalMemoryBytes);

  if (model === undefined || models.some(({ state }) => state === 'ready')) {
    return null;
  }
  const isAbsent = model.state === 'absent';
  return (
    <Panel accent="primary" style={isWide && styles.fill}>
      <View>
        <AppText variant="overline" tone="primary">
          {t(
            isAbsent
              ? 'recommendation.overline'
              : 'recommendation.downloadingOverline',
          )}
        </AppText>
        <View style={styles.titleRow}>
          <AppText variant="headline" role="heading" style={styles.name}>
            {model.name}
          </AppText>
          {!isAbsent && <ModelStatusPill model={model} />}
        </View>
      </View>
      {isAbsent ? (
        <>
          {!!model.description && (
            <AppText tone="muted">{model.description}</AppText>
          )}
          <Button
            icon={Download}
            label={t('recommendation.download', {
              size: formatBytes(model.sizeBytes),
            })}
            aria-label={t('models:download.action', { name: model.name })}
            onPress={() => setIsSheetOpen(true)}
            style={styles.button}
          />
        </>
      ) : (
        <ModelCondition model={model} />
      )}
      <DownloadSheet
        model={isSheetOpen ? model : null}
        onClose={() => setIsSheetOpen(false)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: 2,
  },
  name: { flexShrink: 1 },
  button: { marginTop: SPACING.xs },
  fill: { flex: 1 },
});
