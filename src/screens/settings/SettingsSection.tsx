import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { Divider } from '../../components/shared/Divider';
import { Panel } from '../../components/shared/Panel';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { SPACING } from '../../theme/tokens';

interface SettingsSectionProps {
  title: string;
  footnote?: string;
  /** Each child is one row. */
  children: ReactNode;
}

export function SettingsSection({
  title,
  footnote,
  children,
}: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <Panel>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Panel>
      {footnote !== undefined && (
        <AppText variant="caption" tone="muted">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
