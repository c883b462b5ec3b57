import History from 'lucide-react-native/icons/history';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ScreenScroll } from '../../components/layout/ScreenScroll';

import { TaskFrame } from '../../components/models/TaskFrame';
import { NoticePanel } from '../../components/shared/NoticePanel';
import { useAppContext, useAppStore } from '../../hooks/useAppContext';
import { useErrorText } from '../../hooks/useErrorText';
import { useLoadedModel } from '../../hooks/useLoadedModel';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { PromptEditor } from './PromptEditor';
import { RunControls } from './RunControls';
import { RunHistorySheet } from './RunHistorySheet';
import { RecentRuns, RunResults } from './RunResults';
import { useResultScroll } from './useResultScroll';

export function PromptLabScreen(): ReactElement {
  const { t } = useTranslation('promptLab');
  const styles = useStyles();
  const { isWide } = useBreakpoint();
  const { promptLab } = useAppContext().stores;
  const model = useLoadedModel('promptLab');
  const getErrorText = useErrorText();
  const error = useAppStore('promptLab', state => state.error);
  const hasShownRun = useAppStore(
    'promptLab',
    state => state.shownRunIds.length > 0,
  );
  const { scrollProps, onResultLayout } = useResultScroll();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  useEffect(() => {
    const { runs, loadMoreRuns } = promptLab.getState();
    if (runs.length === 0) {
      loadMoreRuns();
    }
  }, [promptLab]);

  const openHistory = (ids: string[] | null): void => {
    Keyboard.dismiss();
    setSelectedIds(ids);
    setIsHistoryOpen(true);
  };

  const results = (
    <View onLayout={onResultLayout}>
      <RunResults onOpenHistory={openHistory} />
    </View>
  );

  return (
    <>
      <TaskFrame
        task="promptLab"
        actions={[
          {
            icon: History,
            label: t('history.title'),
            onPress: () => openHistory(null),
          },
        ]}
        bottomBar={
          <>
            {error && (
              <NoticePanel kind="error" message={getErrorText(error)} />
            )}
            {model && <RunControls model={model} />}
          </>
        }
        isContentAlwaysVisible={hasShownRun}
      >
        <View style={styles.panes}>
          <ScreenScroll
            {...(!isWide && scrollProps)}
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.editorContent}
            style={styles.pane}
          >
            <PromptEditor />
            {isWide
              ? hasShownRun && <RecentRuns onOpenHistory={openHistory} />
              : results}
          </ScreenScroll>
          {isWide && (
            <ScreenScroll
              {...scrollProps}
              style={[styles.pane, styles.resultPane]}
            >
              {results}
            </ScreenScroll>
          )}
        </View>
      </TaskFrame>
      <RunHistorySheet
        isOpen={isHistoryOpen}
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
        onClose={() => setIsHistoryOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  editorContent: { flexGrow: 1 },
  resultPane: { flex: 1.2, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
