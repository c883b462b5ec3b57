import Link from 'lucide-react-native/icons/link';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../app/navigation/types';
import { AppBar } from '../../components/layout/AppBar';
import { BottomBar } from '../../components/layout/BottomBar';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { TwoPane } from '../../components/layout/TwoPane';
import { Button } from '../../components/shared/Button';
import { ButtonRow } from '../../components/shared/ButtonRow';
import { ConfirmSheet } from '../../components/shared/ConfirmSheet';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { useBreakpoint } from '../../theme/useBreakpoint';
import type { Skill } from '../../types/skill';
import { LoadSkillSheet } from './list/LoadSkillSheet';
import { SkillSections } from './list/SkillSections';
import { StoredSkillView } from './list/StoredSkillView';
import { useSkillLoader } from './list/useSkillLoader';
import { useOpenWebPage } from './useOpenWebPage';
import { useSkills } from './useSkills';

export function SkillListScreen({
  navigation,
}: RootScreenProps<'SkillList'>): ReactElement {
  const { t } = useTranslation('skills');
  const { config } = useServices();
  const { isWide } = useBreakpoint();
  const skills = useSkills();
  const removeSkill = useAppStore('skills', state => state.removeSkill);
  const openWebPage = useOpenWebPage();
  const loader = useSkillLoader();
  const [openSheet, setOpenSheet] = useState<
    'details' | 'load' | 'remove' | null
  >(null);
  const [selectedId, setSelectedId] = useState<string>();
  // Outlives the removal, so that the question keeps its text while its sheet closes.
  const [skillToRemove, setSkillToRemove] = useState<Skill>();
  const selectedSkill =
    skills.find(skill => skill.id === selectedId) ?? skills[0];
  const closeSheet = (): void => setOpenSheet(null);

  const listPane = (
    <>
      <SkillSections
        skills={skills}
        selectedId={isWide ? selectedSkill?.id : undefined}
        onSelect={id => {
          setSelectedId(id);
          setOpenSheet(isWide ? null : 'details');
        }}
      />
      <BottomBar>
        <ButtonRow>
          <Button
            variant="outlined"
            icon={Users}
            label={t('list.browse')}
            onPress={() => openWebPage(config.communityUrl)}
          />
          <Button
            icon={Link}
            label={t('list.load')}
            onPress={() => setOpenSheet('load')}
          />
        </ButtonRow>
      </BottomBar>
    </>
  );

  return (
    <ScreenFrame
      appBar={
        <AppBar
          title={t('list.title')}
          overline={t('chat.enabledCount', {
            count: skills.filter(skill => skill.enabled).length,
          })}
          onBack={navigation.goBack}
        />
      }
    >
      <TwoPane side={listPane} sideWidth="50%">
        {!isWide && listPane}
        {selectedSkill && (
          <StoredSkillView
            skill={selectedSkill}
            variant={isWide ? 'pane' : 'sheet'}
            isSheetOpen={openSheet === 'details'}
            onCloseSheet={closeSheet}
            onCheckUpdate={() => {
              loader.loadPreview(selectedSkill.url ?? '');
              setOpenSheet('load');
            }}
            onRemove={() => {
              setSkillToRemove(selectedSkill);
              setOpenSheet('remove');
            }}
          />
        )}
      </TwoPane>
      <LoadSkillSheet
        isOpen={openSheet === 'load'}
        loader={loader}
        onClose={closeSheet}
      />
      {skillToRemove && (
        <ConfirmSheet
          isOpen={openSheet === 'remove'}
          isDestructive
          icon={Trash2}
          title={t('details.removeTitle', { name: skillToRemove.name })}
          message={t('details.removeMessage')}
          confirmLabel={t('details.remove')}
          onConfirm={() => removeSkill(skillToRemove.id)}
          onClose={closeSheet}
        />
      )}
    </ScreenFrame>
  );
}
