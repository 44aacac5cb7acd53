import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { ChatFooter } from '../../components/stylist/ChatFooter';
import { ChatTimeline } from '../../components/stylist/ChatTimeline';
import { TodaysPick } from '../../components/stylist/TodaysPick';
import { WeatherHeader } from '../../components/stylist/WeatherHeader';
import { WeatherSettingsSheet } from '../../components/stylist/WeatherSettingsSheet';
import { TryOnButton } from '../../components/tryOn/TryOnButton';
import { getItemName } from '../../domain/vocabulary';
import { useUserStores } from '../../stores/AppStoresContext';
import { useRecord } from '../../stores/recordHooks';
import { useChatMessages, useStylistItems, useTodaysSuggestion, useWeather } from '../../stores/stylistHooks';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import type { TabScreenProps } from '../../types/navigation';

export function StylistScreen({ navigation, route }: TabScreenProps<'Stylist'>): ReactElement {
  const { sendMessage } = useUserStores().chatStore.actions;
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isWeatherSheetOpen, setIsWeatherSheetOpen] = useState(false);
  const weather = useWeather(isFocused);
  const { suggestion, errorMessage, reload } = useTodaysSuggestion(isFocused, weather);
  const { messages, outgoingMessages } = useChatMessages();
  const isEmpty = useStylistItems().length + messages.length + outgoingMessages.length === 0;

  const itemToStyle = useRecord('item', route.params?.itemId);
  useEffect(() => {
    if (!itemToStyle) return;
    navigation.setParams({ itemId: undefined });
    const { id: itemId, closetId } = itemToStyle;
    void sendMessage({ text: `What goes with “${getItemName(itemToStyle)}”?`, closetId, itemId });
  }, [itemToStyle, navigation, sendMessage]);

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <TabHeader title="Stylist">
          <TryOnButton />
        </TabHeader>
        {(!isKeyboardVisible || isWeatherSheetOpen) && (
          <View style={styles.weather}>
            <WeatherHeader weather={weather} onPress={() => setIsWeatherSheetOpen(true)} />
          </View>
        )}
        {isEmpty ? (
          <EmptyState
            isCompact
            icon="creation-outline"
            title="Meet your stylist"
            message="Add a top, a bottom and shoes to get an outfit for each day’s weather."
            action={{ label: 'Go to your closet', onPress: () => navigation.navigate('Closet') }}
          />
        ) : (
          <ChatTimeline
            messages={messages}
            outgoingMessages={outgoingMessages}
            todaysPick={<TodaysPick suggestion={suggestion} errorMessage={errorMessage} onRetry={reload} />}
          />
        )}
        <ChatFooter hasPrompts={!isEmpty} />
      </KeyboardAvoidingView>
      <WeatherSettingsSheet isOpen={isWeatherSheetOpen} onClose={() => setIsWeatherSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  weather: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
