import Code from 'lucide-react-native/icons/code';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import List from 'lucide-react-native/icons/list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { ExampleList } from '../../components/shared/ExampleList';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { TASK_VISUALS } from '../../components/visual/taskVisuals';
import { useAppStore } from '../../hooks/useAppContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { PROMPT_TEMPLATES } from '../../types/promptRun';
import { RunCard } from './RunCard';
import { RunComparison } from './RunComparison';
import { RunListItem } from './RunListItem';

const RECENT_RUN_COUNT = 3;
const EXAMPLE_ICONS = {
  rewrite: PencilLine,
  summarize: List,
  code: Code,
  freeForm: Lightbulb,
};

interface RunResultsProps {
  /** With ids, the history opens to choose a comparison, with those runs selected. */
  onOpenHistory: (selectedIds: string[] | null) => void;
}

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void } | false;
  children: ReactElement | ReactElement[];
}

function ResultSection({
  title,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <View>
      <SectionHeading
        title={title}
        trailing={
          action && <Button {...action} variant="text" accent="promptLab" />
        }
        style={styles.heading}
      />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

function FirstRunHint(): ReactElement {
  const { t } = useTranslation('promptLab');

  const hasInput = useAppStore(
    'promptLab',
    state => state.draft.input.trim() !== '',
  );
  const updateDraft = useAppStore('promptLab', state => state.updateDraft);
  const examples = PROMPT_TEMPLATES.map(template => ({
    template,
    text: t(`templates.${template}.exampleTitle`),
    icon: EXAMPLE_ICONS[template],
  }));
  const applyExample = (text: string): void => {
    const { template } = examples.find(example => example.text === text)!;
    updateDraft({ template, input: t(`templates.${template}.example`) });
  };
  // An example would replace what the user typed.
  if (hasInput) {
    return (
      <EmptyState
        {...TASK_VISUALS.promptLab}
        variant="inline"
        title={t('start.readyTitle')}
        message={t('start.message')}
      />
    );
  }
  return (
    <ResultSection title={t('start.title')}>
      <AppText tone="muted">{t('start.message')}</AppText>
      <ExampleList
        accent="promptLab"
        examples={examples}
        onSelect={applyExample}
      />
    </ResultSection>
  );
}

export function RecentRuns({ onOpenHistory }: RunResultsProps): ReactElement {
  const { t } = useTranslation('promptLab');
  const runs = useAppStore('promptLab', state => state.runs);
  const showRuns = useAppStore('promptLab', state => state.showRuns);
  return (
    <ResultSection
      title={t('history.recent')}
      action={{
        label: t('history.showAll'),
        onPress: () => onOpenHistory(null),
      }}
    >
      {runs.slice(0, RECENT_RUN_COUNT).map(run => (
        <RunListItem
          key={run.id}
          run={run}
          onPress={() => showRuns([run.id])}
        />
      ))}
    </ResultSection>
  );
}

/** A comparison, one run, the recent runs, or a hint when there are none. */
export function RunResults({ onOpenHistory }: RunResultsProps): ReactElement {
  const { t } = useTranslation('promptLab');
  const runs = useAppStore('promptLab', state => state.runs);
  const shownRunIds = useAppStore('promptLab', state => state.shownRunIds);

  const [run, otherRun] = shownRunIds.map(id =>
    runs.find(candidate => candidate.id === id),
  );

  if (run && otherRun) {
    return (
      <ResultSection
        title={t('comparison.title')}
        action={{
          label: t('comparison.change'),
          onPress: () => onOpenHistory(shownRunIds),
        }}
      >
        <RunComparison leftRun={run} rightRun={otherRun} />
      </ResultSection>
    );
  }
  if (run) {
    const canCompare = runs.length >= 2 && run.status !== 'streaming';
    return (
      <ResultSection
        title={t('output')}
        action={
          canCompare && {
            label: t('actions.compare'),
            onPress: () => onOpenHistory([run.id]),
          }
        }
      >
        <RunCard key={run.id} run={run} />
      </ResultSection>
    );
  }
  if (runs.length === 0) {
    return <FirstRunHint />;
  }
  return <RecentRuns onOpenHistory={onOpenHistory} />;
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    marginTop: -SPACING.xs,
  },
  content: { gap: SPACING.sm },
});
