import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { useUpdatePreferences } from '../../hooks/queries/useAccount';
import { useNotificationPermission } from '../../hooks/queries/useNotificationPermission';
import { useUser } from '../../hooks/useUser';
import { SPACING } from '../../theme/metrics';
import { showErrorToast } from '../../utils/toast';

export function NotificationSwitch(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const user = useUser();
  const updatePreferences = useUpdatePreferences();
  const { permission, requestPermission, openSystemSettings } = useNotificationPermission();
  const pendingChanges = updatePreferences.isPending ? updatePreferences.variables.body : undefined;
  const isEnabled = pendingChanges?.notificationsEnabled ?? user.notificationsEnabled;
  const isPermissionMissing = permission === 'undetermined' || permission === 'denied';

  function setEnabled(notificationsEnabled: boolean): void {
    updatePreferences.mutate({ body: { notificationsEnabled } }, { onError: showErrorToast });
    if (notificationsEnabled && permission === 'undetermined') requestPermission();
  }

  return (
    <>
      <SwitchRow
        title={t('common:notifications')}
        subtitle={t(isEnabled && !isPermissionMissing ? 'notifications.enabled' : 'notifications.disabled')}
        leading={<IconTile icon={Bell} color="blue" />}
        value={isEnabled}
        onChange={setEnabled}
      />
      {isEnabled && isPermissionMissing && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            text={t(`notifications.${permission}`)}
            onPress={permission === 'denied' ? openSystemSettings : requestPermission}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACING.lg } });
