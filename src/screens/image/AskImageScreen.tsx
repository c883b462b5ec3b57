import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContextMeter } from '../../components/chat/ContextMeter';
import { ConversationScreen } from '../../components/chat/ConversationScreen';
import { ParamsChip } from '../../components/chat/ParamsChip';
import { ChipRow } from '../../components/shared/ChipRow';
import { useConversation } from '../../hooks/useConversation';
import { PhotoChooser } from './PhotoChooser';
import { PhotoPane } from './PhotoPane';
import { PhotoStrip } from './PhotoStrip';
import { PhotoSuggestions } from './PhotoSuggestions';

export function AskImageScreen(): ReactElement {
  const { t } = useTranslation('image');
  const imageUri = useConversation('image', state => state.imageUri);
  const hasPhoto = imageUri !== null;
  return (
    <ConversationScreen
      task="image"
      placeholder={t('placeholder')}
      emptyState={
        hasPhoto ? <PhotoSuggestions imageUri={imageUri} /> : <PhotoChooser />
      }
      isComposerHidden={!hasPhoto}
      composerOptions={
        <ChipRow>
          <ParamsChip task="image" />
          <ContextMeter task="image" />
        </ChipRow>
      }
      pinnedHeader={hasPhoto && <PhotoStrip imageUri={imageUri} />}
      sidePane={hasPhoto && <PhotoPane imageUri={imageUri} />}
    />
  );
}
