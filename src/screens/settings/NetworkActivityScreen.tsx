import Activity from 'lucide-react-native/icons/activity';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../app/navigation/types';
import { AppBar } from '../../components/layout/AppBar';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { TwoPane } from '../../components/layout/TwoPane';
import { ConfirmSheet } from '../../components/shared/ConfirmSheet';
import { EmptyState } from '../../components/shared/EmptyState';
import { NoticePanel } from '../../components/shared/NoticePanel';
import { VirtualList } from '../../components/shared/VirtualList';
import { useAppStore } from '../../hooks/useAppContext';
import { MAX_LOG_ENTRY_COUNT } from '../../services/network/networkLog';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { NetworkEntryRow } from './NetworkEntryRow';

const PRIVACY_VISUAL = {
  icon: ShieldCheck,
  accent: 'success',
  satellites: [WifiOff, Activity, Lock],
} as const;

export function NetworkActivityScreen({
  navigation,
}: RootScreenProps<'NetworkActivity'>): ReactElement {
  const { t } = useTranslation('settings');
  const { isWide, pageMargin } = useBreakpoint();
  const { entries, watchEntries, clearEntries } = useAppStore(
    'networkLog',
    state => state,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const isEmpty = entries.length === 0;
  const requestCount = entries.reduce(
    (total, entry) => total + entry.requestCount,
    0,
  );

  const explanation = {
    title: t('activity.explanationTitle'),
    message: t('activity.explanation', { limit: MAX_LOG_ENTRY_COUNT }),
  };

  // Before the first paint, so that the empty state does not flash.
  useLayoutEffect(watchEntries, [watchEntries]);

  return (
    <ScreenFrame
      hasGrid={isEmpty}
      appBar={
        <AppBar
          title={t('activity.title')}
          overline={t('activity.count', { count: requestCount })}
          onBack={navigation.goBack}
          actions={[
            {
              icon: Trash2,
              label: t('activity.clear'),
              isDisabled: isEmpty,
              onPress: () => setIsConfirming(true),
            },
          ]}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          {...PRIVACY_VISUAL}
          title={t('activity.emptyTitle')}
          message={t('activity.emptyMessage')}
        />
      ) : (
        <TwoPane side={<EmptyState {...PRIVACY_VISUAL} {...explanation} />}>
          <VirtualList
            data={entries}
            keyExtractor={entry => entry.id}
            renderItem={({ item }) => <NetworkEntryRow entry={item} />}
            ListHeaderComponent={
              isWide ? null : (
                <NoticePanel
                  kind="success"
                  icon={ShieldCheck}
                  {...explanation}
                />
              )
            }
            contentContainerStyle={{ padding: pageMargin }}
          />
        </TwoPane>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        icon={Trash2}
        title={t('activity.clearQuestion')}
        message={t('activity.clearConsequence')}
        confirmLabel={t('activity.clear')}
        onConfirm={clearEntries}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenFrame>
  );
}
