import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/Button';
import { Sheet } from '../../shared/Sheet';
import { TextField } from '../../shared/TextField';

const MAX_TITLE_LENGTH = 120;

interface RenameSheetProps {
  isOpen: boolean;
  initialTitle: string;
  onRename: (title: string) => void;
  onClose: () => void;
}

export function RenameSheet({
  isOpen,
  initialTitle,
  onRename,
  onClose,
}: RenameSheetProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const [title, setTitle] = useState(initialTitle);
  const isEmpty = title.trim() === '';

  const saveTitle = (): void => {
    if (!isEmpty) {
      onRename(title);
      onClose();
    }
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('history.renameTitle')}
      icon={Pencil}
      footer={
        <Button
          label={t('common:save')}
          isDisabled={isEmpty}
          onPress={saveTitle}
        />
      }
    >
      <TextField
        label={t('history.titleLabel')}
        error={isEmpty ? t('history.titleRequired') : null}
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={saveTitle}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}
