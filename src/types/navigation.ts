import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Closet: undefined;
  Outfits: undefined;
  Calendar: { date?: string } | undefined;
  /** `itemId` asks the stylist what goes with that item. */
  Stylist: { itemId?: string } | undefined;
  Insights: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Review: undefined;
  /** Crops an item's photo, or with `isNewItem` cuts a further item out of its full-body photo. */
  Crop: { itemId: string; isNewItem?: boolean };
  ItemDetail: { itemId: string };
  ItemEditor: { itemId: string };
  Archive: undefined;
  Closets: undefined;
  Labels: undefined;

  OutfitDetail: { outfitId: string };
  /** Edits `outfitId`, or starts a new outfit from `itemIds`. */
  OutfitBuilder: { outfitId?: string; itemIds?: string[] } | undefined;
  Collage: { outfitId: string };

  CalendarEntryEditor: { date: string; entryId?: string };
  CalendarSearch: undefined;
  InsightList: { listType: 'forgotten' | 'costPerWear'; closetId: string | null };

  TryOn: { itemIds?: string[] } | undefined;
  TryOnResult: { jobId: string };

  Settings: undefined;
  NotificationSettings: undefined;
  Privacy: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation() by interface merging.
    interface RootParamList extends StackParamList {}
  }
}
