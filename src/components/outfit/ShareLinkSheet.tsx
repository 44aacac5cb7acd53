import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveCollageLayout } from '../../domain/collage/collageLayout';
import { formatCount } from '../../domain/vocabulary';
import { getErrorMessage } from '../../services/api/errorMessages';
import { playSuccessHaptic } from '../../services/haptics';
import { useUserStores } from '../../stores/AppStoresContext';
import { useActiveShareLink, useItemsByIds } from '../../stores/outfitHooks';
import { useIsOnline } from '../../stores/useSyncStatus';
import { useToast } from '../../stores/useToast';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii, spacing } from '../../styles/metrics';
import type { Outfit } from '../../types/records';
import { CollageThumbnail } from '../collage/CollageThumbnail';
import { useCollageCapture } from '../collage/useCollageCapture';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Sheet } from '../common/Sheet';
import { ActiveLinkActions } from './ActiveLinkActions';

type Props = { outfit: Outfit; isOpen: boolean; onClose: () => void };

export function ShareLinkSheet({ outfit, isOpen, onClose }: Props): ReactElement {
  const { shareStore } = useUserStores();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const items = useItemsByIds(outfit.itemIds);
  const link = useActiveShareLink(outfit.id);
  const { captureCollage, exportView } = useCollageCapture();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await request();
      playSuccessHaptic();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsPending(false);
    }
  }

  async function createLink(): Promise<void> {
    const layout = resolveCollageLayout(items, outfit.collageLayout);
    const imageUri = await captureCollage(items, layout);
    await shareStore.createShareLink(outfit.id, { imageUri, items, layout });
  }

  async function revokeLink(token: string): Promise<void> {
    await shareStore.revokeShareLink(token);
    onClose();
    showToast({ message: 'Link revoked' });
  }

  function closeSheet(): void {
    setErrorMessage(null);
    onClose();
  }

  return (
    <>
      {exportView}
      <Sheet
        title="Share a link"
        description="Anyone with the link sees the collage, its name and the kinds of items. Nothing else."
        isOpen={isOpen}
        onClose={closeSheet}
      >
        <Card style={styles.preview}>
          <CollageThumbnail itemIds={outfit.itemIds} layout={outfit.collageLayout} style={styles.collage} />
          <View style={styles.previewText}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {outfit.name}
            </AppText>
            <AppText selectable variant="caption" color="textSecondary" numberOfLines={2}>
              {link?.url ?? formatCount(items.length, 'item')}
            </AppText>
            {link ? (
              <Badge tone="success" icon="link-variant" label="Link is on" />
            ) : (
              <Badge icon="lock-outline" label="Only you" />
            )}
          </View>
        </Card>
        {!isOnline && <Banner tone="neutral" icon="cloud-off-outline" message="Links need a connection." />}
        {isOnline && errorMessage !== null && (
          <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />
        )}
        {link ? (
          <ActiveLinkActions
            url={link.url}
            title={outfit.name}
            isOnline={isOnline}
            isPending={isPending}
            onRevoke={() => void runRequest(() => revokeLink(link.token))}
          />
        ) : (
          <Button
            icon="link-variant"
            label={errorMessage === null ? 'Create link' : 'Retry'}
            isLoading={isPending}
            isDisabled={!isOnline || items.length === 0}
            onPress={() => void runRequest(createLink)}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { ...layoutStyles.row, gap: spacing.md, marginBottom: spacing.xs, padding: spacing.sm },
  collage: { width: 84, borderRadius: radii.tile },
  previewText: { flex: 1, gap: spacing.xs },
});
