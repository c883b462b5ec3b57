import Puzzle from 'lucide-react-native/icons/puzzle';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/shared/Button';
import { Chip } from '../../components/shared/Chip';
import { IconButton } from '../../components/shared/IconButton';
import { Sheet } from '../../components/shared/Sheet';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { SkillSwitch } from './SkillSwitch';
import { useSkills } from './useSkills';

/** The row above the message field. Its chip opens the switches without leaving the conversation. */
export function SkillOptions({
  onManage,
}: {
  onManage: () => void;
}): ReactElement {
  const { t } = useTranslation('skills');
  const { isNarrow } = useBreakpoint();
  const skills = useSkills();
  const [isOpen, setIsOpen] = useState(false);
  const enabledCount = skills.filter(skill => skill.enabled).length;
  return (
    <View style={styles.row}>
      <Chip
        icon={Puzzle}
        accent="skills"
        isSelected={enabledCount > 0}
        label={t('chat.enabledCount', { count: enabledCount })}
        onPress={() => setIsOpen(true)}
      />
      {isNarrow ? (
        <IconButton
          icon={Settings2}
          accent="skills"
          label={t('chat.manage')}
          onPress={onManage}
        />
      ) : (
        <Button
          variant="text"
          accent="skills"
          label={t('chat.manage')}
          onPress={onManage}
        />
      )}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        icon={Puzzle}
        accent="skills"
        title={t('list.title')}
        subtitle={t('chat.speedHint')}
      >
        {skills.map(skill => (
          <SkillSwitch key={skill.id} skill={skill} />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
