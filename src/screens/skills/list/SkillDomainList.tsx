import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Button } from '../../../components/shared/Button';
import { ListRow } from '../../../components/shared/ListRow';
import { SectionHeading } from '../../../components/shared/SectionHeading';
import { listManifestHosts } from '../../../services/skills/requestTemplate';
import type { Skill } from '../../../types/skill';

interface SkillDomainListProps {
  skill: Skill;
  /** Absent for a built-in skill and in a preview. */
  onRevoke?: (host: string) => void;
}

export function SkillDomainList({
  skill: { manifest, allowedDomains },
  onRevoke,
}: SkillDomainListProps): ReactElement {
  const { t } = useTranslation('skills');
  // A host that was allowed for a redirect is in no request template.
  const hosts = [
    ...new Set([...listManifestHosts(manifest), ...allowedDomains]),
  ];
  return (
    <View>
      <SectionHeading title={t('details.domains')} />
      {hosts.length === 0 && (
        <AppText tone="muted">{t('details.noDomains')}</AppText>
      )}
      {hosts.map(host =>
        allowedDomains.includes(host) ? (
          <ListRow
            key={host}
            icon={ShieldCheck}
            accent="success"
            title={host}
            description={t('details.allowed')}
            trailing={
              onRevoke && (
                <Button
                  variant="text"
                  accent="error"
                  label={t('details.revoke')}
                  aria-label={t('details.revokeLabel', { host })}
                  onPress={() => onRevoke(host)}
                />
              )
            }
          />
        ) : (
          <ListRow
            key={host}
            icon={Shield}
            accent="warning"
            title={host}
            description={t('details.asksFirst')}
          />
        ),
      )}
    </View>
  );
}
