import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { useLoadedModel } from '../../hooks/useLoadedModel';
import { Composer } from '../chat/Composer';
import { BottomBar } from '../layout/BottomBar';
import { Chip } from '../shared/Chip';
import { ChipRow } from '../shared/ChipRow';

export interface CommandSuggestion {
  label: string;
  /** What the model receives. */
  command: string;
  icon: LucideIcon;
}

interface CommandComposerProps {
  task: 'actions' | 'garden';
  placeholder: string;
  suggestions: CommandSuggestion[];
}

/** The bottom bar of the main pane. Null without a model, when TaskFrame shows its own bar. */
export function CommandComposer({
  task,
  placeholder,
  suggestions,
}: CommandComposerProps): ReactElement | null {
  const hasModel = useLoadedModel(task) !== null;
  const draft = useAppStore(task, state => state.draft);
  const setDraft = useAppStore(task, state => state.setDraft);
  const { haptics } = useServices();
  const isWorking = useAppStore(task, state => state.isWorking);
  const sendCommand = useAppStore(task, state => state.sendCommand);
  const stopCommand = useAppStore(task, state => state.stopCommand);

  function sendSuggestion(command: string): void {
    haptics.trigger('light');
    void sendCommand(command);
  }

  if (!hasModel) {
    return null;
  }
  return (
    <BottomBar>
      <Composer
        value={draft}
        onChangeText={setDraft}
        placeholder={placeholder}
        onSend={sendCommand}
        isBusy={isWorking}
        onStop={stopCommand}
        isSentOnReturn
        options={
          <ChipRow>
            {suggestions.map(({ label, command, icon }) => (
              <Chip
                key={label}
                label={label}
                icon={icon}
                isDisabled={isWorking}
                onPress={() => sendSuggestion(command)}
              />
            ))}
          </ChipRow>
        }
      />
    </BottomBar>
  );
}
