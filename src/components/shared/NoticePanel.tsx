import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import type { AccentName } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../visual/Icon';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { Panel } from './Panel';

export const NOTICE_VISUALS = {
  info: { icon: Info, accent: 'primary' },
  success: { icon: CircleCheck, accent: 'success' },
  warning: { icon: TriangleAlert, accent: 'warning' },
  error: { icon: CircleAlert, accent: 'error' },
} as const satisfies Record<string, { icon: LucideIcon; accent: AccentName }>;

interface NoticePanelProps {
  kind?: keyof typeof NOTICE_VISUALS;
  title?: string;
  /** What happened, in the user's words. */
  message: string;
  /** Replaces the icon of `kind`. */
  icon?: LucideIcon;
  /** What fixes it. Buttons are outlined unless they name a variant. */
  actions?: readonly ButtonProps[];
  /** Defaults to true for a warning or an error. Pass false for a stored one, which a list mounts again while it scrolls. */
  isAnnounced?: boolean;
}

export function NoticePanel({
  kind = 'info',
  title,
  message,
  icon,
  actions = [],
  isAnnounced = kind === 'error' || kind === 'warning',
}: NoticePanelProps): ReactElement {
  const visual = NOTICE_VISUALS[kind];
  const text = title === undefined ? message : `${title}. ${message}`;
  useIosAnnouncement(isAnnounced ? text : undefined);
  return (
    <Panel accent={visual.accent} style={styles.panel}>
      <View
        accessible
        role={kind === 'error' ? 'alert' : undefined}
        aria-live={isAnnounced ? 'polite' : undefined}
        style={styles.row}
      >
        <Icon icon={icon ?? visual.icon} size={20} tone={visual.accent} />
        <View style={styles.text}>
          {title !== undefined && <AppText variant="button">{title}</AppText>}
          <AppText tone={title === undefined ? 'text' : 'muted'}>
            {message}
          </AppText>
        </View>
      </View>
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map(action => (
            <Button key={action.label} variant="outlined" {...action} />
          ))}
        </ButtonRow>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: 10 },
  text: { flex: 1, gap: 2 },
});
