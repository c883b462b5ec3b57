import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { useLoadedModel } from '../../hooks/useLoadedModel';
import { MAX_COMMAND_LENGTH } from '../../store/commandLog';
import { Composer } from '../chat/Composer';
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

export function CommandComposer({
  task,
  placeholder,
  suggestions,
}: CommandComposerProps): ReactElement {
  const [draft, setDraft] = useState('');
  const { haptics } = useServices();
  const hasModel = useLoadedModel(task) !== null;
  const isWorking = useAppStore(task, state => state.isWorking);
  const sendCommand = useAppStore(task, state => state.sendCommand);
  const stopCommand = useAppStore(task, state => state.stopCommand);

  function sendDraft(text: string): void {
    void sendCommand(text);
    // The store refuses a longer command, which stays in the field to be shortened.
    if (text.length <= MAX_COMMAND_LENGTH) {
      setDraft('');
    }
  }

  function sendSuggestion(command: string): void {
    haptics.trigger('light');
    void sendCommand(command);
  }

  return (
    <Composer
      value={draft}
      onChangeText={setDraft}
      placeholder={placeholder}
      onSend={sendDraft}
      isBusy={isWorking}
      onStop={stopCommand}
      isSendDisabled={!hasModel}
      isSentOnReturn
      options={
        <ChipRow>
          {suggestions.map(({ label, command, icon }) => (
            <Chip
              key={label}
              label={label}
              icon={icon}
              isDisabled={isWorking || !hasModel}
              onPress={() => sendSuggestion(command)}
            />
          ))}
        </ChipRow>
      }
    />
  );
}
