import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDeviceServices } from '../stores/AppStoresContext';
import { LINK_PREFIX } from './linking';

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
