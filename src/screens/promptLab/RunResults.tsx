import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { ExampleList } from '../../components/shared/ExampleList';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { useAppStore } from '../../hooks/useAppContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { RunCard } from './RunCard';
import { RunComparison } from './RunComparison';
import { RunListItem } from './RunListItem';

const RECENT_RUN_COUNT = 3;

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
  const template = useAppStore('promptLab', state => state.draft.template);
  const hasInput = useAppStore(
    'promptLab',
    state => state.draft.input.trim() !== '',
  );
  const updateDraft = useAppStore('promptLab', state => state.updateDraft);
  // The example would replace what the user typed.
  const examples = hasInput
    ? []
    : [{ text: t(`templates.${template}.example`), icon: FlaskConical }];
  return (
    <ResultSection title={t(hasInput ? 'output' : 'start.title')}>
      <AppText tone="muted">{t('start.message')}</AppText>
      <ExampleList
        accent="promptLab"
        examples={examples}
        onSelect={input => updateDraft({ input })}
      />
    </ResultSection>
  );
}

/** A comparison, one run, the recent runs, or a hint when there are none. */
export function RunResults({ onOpenHistory }: RunResultsProps): ReactElement {
  const { t } = useTranslation('promptLab');
  const runs = useAppStore('promptLab', state => state.runs);
  const shownRunIds = useAppStore('promptLab', state => state.shownRunIds);
  const showRuns = useAppStore('promptLab', state => state.showRuns);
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
  return (
    <ResultSection
      title={t('history.recent')}
      action={{
        label: t('history.showAll'),
        onPress: () => onOpenHistory(null),
      }}
    >
      {runs.slice(0, RECENT_RUN_COUNT).map(recentRun => (
        <RunListItem
          key={recentRun.id}
          run={recentRun}
          onPress={() => showRuns([recentRun.id])}
        />
      ))}
    </ResultSection>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    marginTop: -SPACING.xs,
  },
  content: { gap: SPACING.sm },
});
