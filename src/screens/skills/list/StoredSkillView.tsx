import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenScroll } from '../../../components/layout/ScreenScroll';
import { AppText } from '../../../components/shared/AppText';
import { Button } from '../../../components/shared/Button';
import { ButtonRow } from '../../../components/shared/ButtonRow';
import { Sheet } from '../../../components/shared/Sheet';
import { IconCircle } from '../../../components/visual/IconCircle';
import { useAppStore } from '../../../hooks/useAppContext';
import { SPACING } from '../../../theme/tokens';
import type { Skill } from '../../../types/skill';
import { getSkillVisual } from '../skillVisuals';
import { describeVersion } from './describeVersion';
import { SkillDetails } from './SkillDetails';

interface StoredSkillViewProps {
  skill: Skill;
  /** A pane stands beside the list on a wide window. */
  variant: 'pane' | 'sheet';
  isSheetOpen: boolean;
  onCloseSheet: () => void;
  onCheckUpdate: () => void;
  onRemove: () => void;
}

export function StoredSkillView({
  skill,
  variant,
  isSheetOpen,
  onCloseSheet,
  onCheckUpdate,
  onRemove,
}: StoredSkillViewProps): ReactElement {
  const { t } = useTranslation('skills');
  const revokeDomain = useAppStore('skills', state => state.revokeDomain);
  const isLoaded = skill.source === 'url';
  const visual = getSkillVisual(skill);
  const subtitle = describeVersion(t, skill);
  const details = (
    <SkillDetails
      skill={skill}
      onRevoke={isLoaded ? host => revokeDomain(skill.id, host) : undefined}
    />
  );
  const actions = isLoaded && (
    <ButtonRow>
      <Button
        variant="outlined"
        accent="error"
        label={t('details.remove')}
        onPress={onRemove}
      />
      <Button
        variant="outlined"
        label={t('details.checkUpdate')}
        onPress={onCheckUpdate}
      />
    </ButtonRow>
  );

  if (variant === 'sheet') {
    return (
      <Sheet
        {...visual}
        isOpen={isSheetOpen}
        onClose={onCloseSheet}
        title={skill.name}
        subtitle={subtitle}
        footer={actions}
      >
        {details}
      </Sheet>
    );
  }
  return (
    <ScreenScroll>
      <View style={styles.header}>
        <IconCircle {...visual} size={48} />
        <View style={styles.fill}>
          <AppText variant="headline" role="heading">
            {skill.name}
          </AppText>
          {subtitle !== undefined && <AppText tone="muted">{subtitle}</AppText>}
        </View>
      </View>
      {details}
      {actions}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
