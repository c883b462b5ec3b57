import Settings from 'lucide-react-native/icons/settings';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import type { PermissionName } from '../../types/platform';
import type { ButtonProps } from './Button';
import { NoticePanel } from './NoticePanel';

interface PermissionPanelProps {
  /** The permission that was denied. */
  permission: PermissionName;
  /** Replaces the standard explanation. */
  message?: string;
  /** The other input path, such as the gallery when the camera is denied. */
  alternative?: ButtonProps;
}

/** Explains a denied permission, with an "Open settings" button. */
export function PermissionPanel({
  permission,
  message,
  alternative,
}: PermissionPanelProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const showError = useAppStore('notices', state => state.showError);
  const settingsAction: ButtonProps = {
    label: t('openSettings'),
    icon: Settings,
    onPress: () => permissions.openAppSettings().catch(showError),
  };
  return (
    <NoticePanel
      kind="warning"
      icon={ShieldAlert}
      title={t(`permissions.${permission}.title`)}
      message={message ?? t(`permissions.${permission}.message`)}
      actions={
        alternative
          ? [settingsAction, { variant: 'filled', ...alternative }]
          : [settingsAction]
      }
    />
  );
}
