import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/shared/Divider';
import { EmptyState } from '../../components/shared/EmptyState';
import { ListRow } from '../../components/shared/ListRow';
import { Sheet } from '../../components/shared/Sheet';
import { Icon } from '../../components/visual/Icon';
import { useAppStore } from '../../hooks/useAppContext';
import { searchLanguages } from '../../services/audio/languages';
import { SearchableList } from './SearchableList';
import { useScribeActions } from './useScribeActions';

interface LanguageSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function LanguageSheet({
  isOpen,
  onClose,
}: LanguageSheetProps): ReactElement {
  const { t } = useTranslation('audio');
  return (
    <Sheet
      variant="list"
      isOpen={isOpen}
      onClose={onClose}
      title={t('language.title')}
      icon={Languages}
      accent="audio"
    >
      <LanguageList onSelect={onClose} />
    </Sheet>
  );
}

function LanguageList({ onSelect }: { onSelect: () => void }): ReactElement {
  const { t } = useTranslation('audio');
  const { setOptions } = useScribeActions();
  const targetLang = useAppStore(
    'transcripts',
    state => state.options.targetLang,
  );
  const [query, setQuery] = useState('');
  const languages = searchLanguages(query).sort(
    (first, second) =>
      Number(second.code === targetLang) - Number(first.code === targetLang),
  );

  return (
    <SearchableList
      searchLabel={t('language.search')}
      query={query}
      onQueryChange={setQuery}
      data={languages}
      keyExtractor={language => language.code}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: { code, name, nativeName } }) => (
        <ListRow
          role="radio"
          aria-checked={code === targetLang}
          title={name}
          value={nativeName === name ? undefined : nativeName}
          trailing={
            code === targetLang ? <Icon icon={Check} tone="audio" /> : null
          }
          onPress={() => {
            setOptions({ targetLang: code });
            onSelect();
          }}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          variant="inline"
          icon={SearchX}
          accent="audio"
          title={t('language.noMatchTitle')}
          message={t('language.noMatchMessage')}
        />
      }
    />
  );
}
