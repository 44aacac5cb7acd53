import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { CurrencySheet } from '../../components/common/CurrencySheet';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { StackHeader } from '../../components/common/StackHeader';
import { AccountCard } from '../../components/settings/AccountCard';
import { DeleteAccountSheet } from '../../components/settings/DeleteAccountSheet';
import { ExportSheet } from '../../components/settings/ExportSheet';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { WeatherSettingsSheet } from '../../components/stylist/WeatherSettingsSheet';
import { getWeatherLocation } from '../../domain/weather';
import { useRecordActions, useRecordMap, useUser } from '../../stores/recordHooks';
import { useSession } from '../../stores/useSession';
import { useUnsentWork } from '../../stores/useUnsentWork';
import type { StackScreenProps } from '../../types/navigation';
import type { User } from '../../types/records';

type SheetName = 'weather' | 'currency' | 'export' | 'signOut' | 'deleteAccount';

function describeLocation(user: User): string {
  const location = getWeatherLocation(user);
  if (!location) return 'Not set';
  return 'city' in location ? location.city : 'Current location';
}

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const user = useUser();
  const closetCount = useRecordMap('closet').size;
  const labelCount = useRecordMap('label').size;
  const unsentWork = useUnsentWork();
  const { updateRecord } = useRecordActions();
  const { signOut } = useSession();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScreenScrollView>
        <AccountCard />

        <SettingsGroup title="Wardrobe">
          <SettingsRow
            icon="wardrobe-outline"
            title="Closets"
            value={String(closetCount)}
            onPress={() => navigation.navigate('Closets')}
          />
          <SettingsRow
            icon="tag-outline"
            title="Labels"
            value={labelCount > 0 ? String(labelCount) : 'None'}
            onPress={() => navigation.navigate('Labels')}
          />
          <SettingsRow
            icon="cash"
            title="Currency"
            value={user.currency}
            onPress={() => setOpenSheet('currency')}
          />
        </SettingsGroup>

        <SettingsGroup title="Preferences">
          <SettingsRow
            icon="map-marker-outline"
            title="Location"
            value={describeLocation(user)}
            onPress={() => setOpenSheet('weather')}
          />
          <SettingsRow
            icon="thermometer"
            title="Temperature"
            value={`°${user.units}`}
            onPress={() => setOpenSheet('weather')}
          />
          <SettingsRow
            icon="bell-outline"
            title="Notifications"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </SettingsGroup>

        <SettingsGroup title="Your data">
          <SettingsRow
            icon="shield-check-outline"
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <SettingsRow
            icon="tray-arrow-down"
            title="Export your data"
            onPress={() => setOpenSheet('export')}
          />
        </SettingsGroup>

        <SettingsGroup title="Account">
          <SettingsRow
            icon="logout"
            title="Sign out"
            onPress={() => (unsentWork ? setOpenSheet('signOut') : signOut())}
          />
          <SettingsRow
            icon="trash-can-outline"
            title="Delete account"
            isDestructive
            onPress={() => setOpenSheet('deleteAccount')}
          />
        </SettingsGroup>
      </ScreenScrollView>

      <WeatherSettingsSheet isOpen={openSheet === 'weather'} onClose={closeSheet} />
      <CurrencySheet
        currency={user.currency}
        description="For new items. Prices you’ve already entered keep their currency."
        isOpen={openSheet === 'currency'}
        onSelect={(currency) => updateRecord('user', user.id, { currency })}
        onClose={closeSheet}
      />
      <ExportSheet isOpen={openSheet === 'export'} onClose={closeSheet} />
      <ConfirmSheet
        title={unsentWork ? 'Sign out before syncing?' : 'Sign out?'}
        description={
          unsentWork
            ? `You’ll lose ${unsentWork} that only this phone has. Stay signed in to sync first.`
            : 'Everything is synced now, so nothing will be lost.'
        }
        confirmLabel={unsentWork ? 'Sign out anyway' : 'Sign out'}
        cancelLabel="Stay signed in"
        isOpen={openSheet === 'signOut'}
        onConfirm={signOut}
        onClose={closeSheet}
      />
      <DeleteAccountSheet
        isOpen={openSheet === 'deleteAccount'}
        onExport={() => setOpenSheet('export')}
        onClose={closeSheet}
      />
    </Screen>
  );
}
