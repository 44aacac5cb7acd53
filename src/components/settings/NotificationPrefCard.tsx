import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useUserStores } from '../../stores/AppStoresContext';
import type { NotificationPref } from '../../types/records';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { InfoRow } from './InfoRow';
import { SettingsGroup } from './SettingsGroup';
import { SwitchRow, switchRowStyle } from './SwitchRow';

const TOPICS: Record<NotificationPref['type'], { icon: IconName; title: string; description: string }> = {
  weekly_outfit: {
    icon: 'hanger',
    title: 'Weekly outfit',
    description: 'An idea from your closet, Sundays at 6 PM',
  },
  tryon_ready: {
    icon: 'creation-outline',
    title: 'Try-on ready',
    description: 'When a try-on preview is finished',
  },
  product_news: {
    icon: 'bullhorn-outline',
    title: 'Product news',
    description: 'Occasional updates about new features',
  },
};

type Props = { pref: NotificationPref };

export function NotificationPrefCard({ pref }: Props): ReactElement {
  const { notificationStore, recordActions, services } = useUserStores();
  const isPushDenied = useStore(notificationStore, (state) => state.permissionStatus === 'denied');
  const topic = TOPICS[pref.type];

  function handlePushChange(push: boolean): void {
    recordActions.updateRecord('notificationPref', pref.id, { push });
    if (push) void notificationStore.requestPermission();
  }

  return (
    <SettingsGroup>
      <InfoRow {...topic} tone="accent" />
      {isPushDenied ? (
        <Touchable
          aria-label={`${topic.title} push: Enable in system settings`}
          onPress={() => services.openSystemSettings()}
          style={switchRowStyle}
        >
          <AppText variant="bodyMedium">Push</AppText>
          <AppText variant="captionStrong" style={styles.settingsLink}>
            Enable in system settings
          </AppText>
          <Icon name="open-in-new" size={18} />
        </Touchable>
      ) : (
        <SwitchRow
          label="Push"
          accessibilityLabel={`${topic.title} push`}
          isOn={pref.push}
          onChange={handlePushChange}
        />
      )}
      <SwitchRow
        label="Email"
        accessibilityLabel={`${topic.title} email`}
        isOn={pref.email}
        onChange={(email) => recordActions.updateRecord('notificationPref', pref.id, { email })}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  settingsLink: { flex: 1, textAlign: 'right', textDecorationLine: 'underline' },
});
