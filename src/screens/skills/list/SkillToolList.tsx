import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Panel } from '../../../components/shared/Panel';
import { SectionHeading } from '../../../components/shared/SectionHeading';
import { StatusPill } from '../../../components/shared/StatusPill';
import { getToolParameters } from '../../../services/skills/deviceTool';
import { SPACING } from '../../../theme/tokens';
import type { SkillTool } from '../../../types/skill';
import { SKILL_VISUALS } from '../skillVisuals';

/** For example `get_forecast(city, days?)`. */
function formatSignature(tool: SkillTool): string {
  const { properties, required } = getToolParameters(tool);
  const parameterNames = Object.keys(properties).map(name =>
    required.includes(name) ? name : `${name}?`,
  );
  return `${tool.name}(${parameterNames.join(', ')})`;
}

export function SkillToolList({ tools }: { tools: SkillTool[] }): ReactElement {
  const { t } = useTranslation('skills');
  return (
    <View style={styles.list}>
      <SectionHeading title={t('details.tools')} />
      {tools.map(tool => (
        <Panel key={tool.name}>
          <StatusPill
            label={t(`details.kinds.${tool.kind}`)}
            accent={SKILL_VISUALS[tool.kind].accent}
            style={styles.pill}
          />
          <AppText variant="code">{formatSignature(tool)}</AppText>
          <AppText tone="muted">{tool.description}</AppText>
          {tool.kind === 'http' && (
            <AppText
              variant="mono"
              tone="muted"
            >{`${tool.request.method} ${tool.request.url}`}</AppText>
          )}
          {tool.kind === 'device' && (
            <AppText variant="mono" tone="muted">{`→ ${tool.action}`}</AppText>
          )}
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  pill: { alignSelf: 'flex-start' },
});
