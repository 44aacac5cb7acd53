import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { StackHeader } from '../../components/common/StackHeader';
import { InfoRow } from '../../components/settings/InfoRow';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { spacing } from '../../styles/metrics';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Privacy" />
      <ScreenScrollView>
        <View style={styles.introduction}>
          <AppText role="heading" variant="subtitle">
            Your closet is yours.
          </AppText>
          <AppText color="textSecondary">
            Hemline has no ads and no tracking. Photos and stylist questions are handled on Hemline’s own
            server, never by an outside AI service.
          </AppText>
        </View>

        <SettingsGroup title="What we collect, and why">
          <InfoRow
            icon="email-outline"
            title="Email address"
            description="To sign you in and send the emails you turn on. Your IP address is kept briefly to limit sign-in requests."
          />
          <InfoRow
            icon="image-outline"
            title="Photos"
            description="To make cutouts and try-on previews. Location tags are removed from every photo."
          />
          <InfoRow
            icon="hanger"
            title="Wardrobe"
            description="Items, outfits, wear history and stylist chats, to sync your devices and suggest outfits."
          />
          <InfoRow
            icon="map-marker-outline"
            title="Approximate location"
            description="Or the city you type, sent to a weather service for the forecast. Your time zone sets when reminders arrive."
          />
          <InfoRow
            icon="bell-outline"
            title="Notification address"
            description="To send push notifications to this phone, if you allow them. Removed when you sign out."
          />
          <InfoRow
            icon="bug-outline"
            title="Crash reports"
            description="The error and your phone’s model, through Firebase Crashlytics. Never your email, photos or wardrobe."
          />
        </SettingsGroup>

        <SettingsGroup title="What you control">
          <InfoRow
            icon="link-variant"
            tone="accent"
            title="Sharing"
            description="Others see only the collages you share. Revoke a link and it stops working at once."
          />
          <InfoRow
            icon="tray-arrow-down"
            tone="accent"
            title="Export and deletion"
            description="Both are in Settings. Deleting your account removes every record and image within 30 days."
          />
        </SettingsGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
