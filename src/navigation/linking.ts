import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from '../types/navigation';

export const LINK_PREFIX = 'hemline://';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Closet: 'closet',
          Outfits: 'outfits',
          Calendar: 'calendar',
          Stylist: 'stylist',
          Insights: 'insights',
        },
      },
      Review: 'review',
      Archive: 'archive',
      Labels: 'labels',
      ItemDetail: 'items/:itemId',
      OutfitDetail: 'outfits/:outfitId',
      TryOnResult: 'try-on/:jobId',
      Settings: 'settings',
      NotificationSettings: 'settings/notifications',
    },
  },
};
