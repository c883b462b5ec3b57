import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { SPACING } from '../../theme/tokens';
import type { Model } from '../../types/model';
import { parseUrl } from '../../utils/url';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';

interface ModelFactProps {
  label: string;
  /** Text, or a control. */
  children: ReactNode;
}

export function ModelFact({ label, children }: ModelFactProps): ReactElement {
  const isText = typeof children === 'string';
  return (
    <View accessible={isText} style={styles.row}>
      <AppText tone="muted">{label}</AppText>
      {isText ? (
        <AppText variant="code" style={styles.value}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

export function LicenseFact({ model }: { model: Model }): ReactElement {
  const { t } = useTranslation('models');
  const openLink = useOpenLink();
  const { licenseUrl } = model;
  const license = model.license || t('facts.licenseUnknown');

  return (
    <ModelFact label={t('facts.license')}>
      {licenseUrl === undefined ? (
        license
      ) : (
        <Button
          variant="text"
          label={license}
          aria-label={t('facts.licenseLabel', { license })}
          onPress={() => openLink(licenseUrl)}
          style={styles.link}
        />
      )}
    </ModelFact>
  );
}

export function SourceFact({ model }: { model: Model }): ReactElement {
  const { t } = useTranslation('models');
  const host = parseUrl(model.files[0]?.url ?? '')?.host;
  return (
    <ModelFact label={t('facts.source')}>
      {host ?? t('facts.imported')}
    </ModelFact>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { maxWidth: '100%' },
  // The touch target is taller than the row.
  link: { flexShrink: 1, marginVertical: -SPACING.md },
});
