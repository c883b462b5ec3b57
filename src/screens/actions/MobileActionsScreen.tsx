import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandComposer } from '../../components/commands/CommandComposer';
import { CommandScroll } from '../../components/commands/CommandScroll';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { TwoPane } from '../../components/layout/TwoPane';
import { TaskFrame } from '../../components/models/TaskFrame';
import { EmptyState } from '../../components/shared/EmptyState';
import { ExampleList } from '../../components/shared/ExampleList';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { TASK_VISUALS } from '../../components/visual/taskVisuals';
import { useAppStore } from '../../hooks/useAppContext';
import { useCommandPrefill } from '../../hooks/useCommandPrefill';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { ActionTurn } from './ActionTurn';
import { useActionSuggestions } from './useActionSuggestions';

const SIDE_PANE_WIDTH = 320;
const PHONE_EXAMPLE_COUNT = 3;

export function MobileActionsScreen(): ReactElement {
  const { t } = useTranslation('actions');
  const { isWide } = useBreakpoint();
  const entries = useAppStore('actions', state => state.entries);
  const sendCommand = useAppStore('actions', state => state.sendCommand);
  const clearEntries = useAppStore('actions', state => state.clearEntries);
  const suggestions = useActionSuggestions();
  const examples = suggestions.map(({ command, icon }) => ({
    text: command,
    icon,
  }));
  useCommandPrefill('actions');

  return (
    <TaskFrame
      task="actions"
      isContentAlwaysVisible={entries.length > 0}
      actions={
        entries.length > 0
          ? [{ icon: Eraser, label: t('clear'), onPress: clearEntries }]
          : []
      }
    >
      <TwoPane
        sideWidth={SIDE_PANE_WIDTH}
        side={
          <ScreenScroll>
            <SectionHeading title={t('examplesTitle')} />
            <ExampleList
              accent="actions"
              examples={examples}
              onSelect={sendCommand}
            />
          </ScreenScroll>
        }
      >
        {entries.length === 0 ? (
          <EmptyState
            {...TASK_VISUALS.actions}
            title={t('empty.title')}
            message={t('empty.body')}
          >
            {!isWide && (
              <ExampleList
                accent="actions"
                examples={examples.slice(-PHONE_EXAMPLE_COUNT)}
                onSelect={sendCommand}
              />
            )}
          </EmptyState>
        ) : (
          <CommandScroll latestEntryId={entries.at(-1)?.id}>
            {entries.map(entry => (
              <ActionTurn key={entry.id} entry={entry} />
            ))}
          </CommandScroll>
        )}
        <CommandComposer
          task="actions"
          placeholder={t('placeholder')}
          suggestions={suggestions}
        />
      </TwoPane>
    </TaskFrame>
  );
}
