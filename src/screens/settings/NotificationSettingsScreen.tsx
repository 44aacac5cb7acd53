import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { StackHeader } from '../../components/common/StackHeader';
import { NotificationPrefCard } from '../../components/settings/NotificationPrefCard';
import { notificationTypeValues } from '../../services/api/schema';
import { useUserStores } from '../../stores/AppStoresContext';
import { useRecords, useUser } from '../../stores/recordHooks';

export function NotificationSettingsScreen(): ReactElement {
  const { email } = useUser();
  const prefs = useRecords('notificationPref');
  const { notificationStore } = useUserStores();
  const permissionStatus = useStore(notificationStore, (state) => state.permissionStatus);
  const sortedPrefs = notificationTypeValues.flatMap((type) => prefs.filter((pref) => pref.type === type));

  return (
    <Screen>
      <StackHeader title="Notifications" />
      <ScreenScrollView>
        {permissionStatus === 'undetermined' && prefs.some((pref) => pref.push) && (
          <Banner
            icon="bell-ring-outline"
            message="Push needs your permission"
            actionLabel="Allow"
            onPress={notificationStore.requestPermission}
          />
        )}
        {sortedPrefs.map((pref) => (
          <NotificationPrefCard key={pref.id} pref={pref} />
        ))}
        <AppText variant="caption" color="textSecondary" isCentered>
          Emails go to {email}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
