import { useLinkTo, type LinkingOptions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDeviceServices } from '../stores/AppStoresContext';
import type { StackParamList } from '../types/navigation';

const LINK_PREFIX = 'hemline://';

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

/**
 * Opens the screen that a tapped notification links to. Mount it once the navigator is ready: the tap that
 * launched the app is delivered on subscription, and a navigator drops actions until then.
 */
export function NotificationLinkListener(): null {
  const { notifications } = useDeviceServices();
  const linkTo = useLinkTo();
  const openLink = useEffectEvent((url: string) => linkTo(url.replace(LINK_PREFIX, '/')));
  useEffect(() => notifications.addTapListener((url) => openLink(url)), [notifications]);
  return null;
}
