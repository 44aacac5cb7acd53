import { DefaultTheme, NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement, type Ref } from 'react';
import { SheetProvider } from '../components/common/SheetProvider';
import { CalendarEntryEditorScreen } from '../screens/calendar/CalendarEntryEditorScreen';
import { CalendarSearchScreen } from '../screens/calendar/CalendarSearchScreen';
import { ArchiveScreen } from '../screens/closet/ArchiveScreen';
import { ClosetsScreen } from '../screens/closet/ClosetsScreen';
import { ItemDetailScreen } from '../screens/closet/ItemDetailScreen';
import { ItemEditorScreen } from '../screens/closet/ItemEditorScreen';
import { LabelsScreen } from '../screens/closet/LabelsScreen';
import { InsightListScreen } from '../screens/insights/InsightListScreen';
import { CollageScreen } from '../screens/outfits/CollageScreen';
import { OutfitBuilderScreen } from '../screens/outfits/OutfitBuilderScreen';
import { OutfitDetailScreen } from '../screens/outfits/OutfitDetailScreen';
import { CropScreen } from '../screens/review/CropScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TryOnResultScreen } from '../screens/tryOn/TryOnResultScreen';
import { TryOnScreen } from '../screens/tryOn/TryOnScreen';
import { colors } from '../styles/colors';
import type { StackParamList } from '../types/navigation';
import { linking } from './linking';
import { NotificationLinkListener } from './NotificationLinkListener';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } };

export type RootNavigatorProps = { navigationRef?: Ref<NavigationContainerRef<StackParamList>> };

export function RootNavigator({ navigationRef }: RootNavigatorProps): ReactElement {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking} onReady={() => setIsReady(true)}>
      {isReady && <NotificationLinkListener />}
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
          <Stack.Screen name="Archive" component={ArchiveScreen} />
          <Stack.Screen name="Closets" component={ClosetsScreen} />
          <Stack.Screen name="Labels" component={LabelsScreen} />
          <Stack.Screen name="OutfitDetail" component={OutfitDetailScreen} />
          <Stack.Screen name="CalendarSearch" component={CalendarSearchScreen} />
          <Stack.Screen name="InsightList" component={InsightListScreen} />
          <Stack.Screen name="TryOn" component={TryOnScreen} />
          <Stack.Screen name="TryOnResult" component={TryOnResultScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          {/* Editors are cards, because iOS draws a native modal above the sheets and the toast. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
            <Stack.Screen name="Crop" component={CropScreen} />
            <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
            <Stack.Screen name="OutfitBuilder" component={OutfitBuilderScreen} />
            <Stack.Screen name="Collage" component={CollageScreen} />
            <Stack.Screen name="CalendarEntryEditor" component={CalendarEntryEditorScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}
