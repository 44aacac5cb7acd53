import * as Clipboard from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { playSuccessHaptic } from '../../services/haptics';
import { useAppStores } from '../../stores/AppStoresContext';
import { layoutStyles } from '../../styles/layoutStyles';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

type Props = { url: string; title: string; isOnline: boolean; isPending: boolean; onRevoke: () => void };

export function ActiveLinkActions({ url, title, isOnline, isPending, onRevoke }: Props): ReactElement {
  const { services, reportError } = useAppStores();
  const [isCopied, setIsCopied] = useState(false);
  const [isConfirmingRevoke, setIsConfirmingRevoke] = useState(false);

  async function copyLink(): Promise<void> {
    setIsCopied(await Clipboard.setStringAsync(url));
    playSuccessHaptic();
  }

  if (isConfirmingRevoke) {
    return (
      <>
        <Banner
          tone="danger"
          icon="link-variant-off"
          message="This link will stop working for everyone who has it, and can’t be turned back on."
        />
        <Button
          variant="danger"
          label="Revoke"
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={onRevoke}
        />
        <Button variant="neutral" label="Keep link" onPress={() => setIsConfirmingRevoke(false)} />
      </>
    );
  }
  return (
    <>
      <View style={layoutStyles.row}>
        <Button
          variant="neutral"
          icon={isCopied ? 'check' : 'content-copy'}
          label={isCopied ? 'Copied' : 'Copy link'}
          onPress={() => void copyLink().catch(reportError)}
          style={layoutStyles.fill}
        />
        <Button
          icon="export-variant"
          label="Send link"
          onPress={() => void services.sharing.shareLink(url, title).catch(reportError)}
          style={layoutStyles.fill}
        />
      </View>
      <Button
        variant="text"
        size="medium"
        icon="link-variant-off"
        label="Revoke link"
        isDisabled={!isOnline}
        onPress={() => setIsConfirmingRevoke(true)}
      />
    </>
  );
}
