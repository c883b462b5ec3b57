import { format } from 'date-fns/format';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import Image from 'lucide-react-native/icons/image';
import Puzzle from 'lucide-react-native/icons/puzzle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { Panel } from '../../components/shared/Panel';
import { StatusPill } from '../../components/shared/StatusPill';
import { IconCircle } from '../../components/visual/IconCircle';
import type { AccentName } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import type { NetworkLogEntry, RequestPurpose } from '../../types/network';
import { formatBytes } from '../../utils/format';

const PURPOSE_VISUALS: Record<
  RequestPurpose,
  { icon: LucideIcon; accent: AccentName }
> = {
  modelDownload: { icon: Download, accent: 'primary' },
  catalog: { icon: RefreshCw, accent: 'primary' },
  wikipedia: { icon: BookOpen, accent: 'skills' },
  thumbnail: { icon: Image, accent: 'skills' },
  skillManifest: { icon: Puzzle, accent: 'skills' },
  skillTool: { icon: Wrench, accent: 'skills' },
};

export function NetworkEntryRow({
  entry,
}: {
  entry: NetworkLogEntry;
}): ReactElement {
  const { t } = useTranslation('settings');
  const details = [
    format(entry.createdAt, 'd MMM HH:mm'),
    formatBytes(entry.receivedBytes),
    ...(entry.requestCount > 1
      ? [t('activity.count', { count: entry.requestCount })]
      : []),
  ];
  return (
    <Panel accessible style={styles.row}>
      <IconCircle {...PURPOSE_VISUALS[entry.purpose]} size={36} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="label">
            {t(`activity.purposes.${entry.purpose}`)}
          </AppText>
          {entry.hasFailed && (
            <StatusPill label={t('activity.failed')} accent="error" />
          )}
        </View>
        <AppText variant="mono">{entry.host}</AppText>
        <AppText variant="mono" tone="muted">
          {details.join(' · ')}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
