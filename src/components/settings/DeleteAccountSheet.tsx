import { useState, type ReactElement } from 'react';
import { formatCount } from '../../domain/vocabulary';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useRecordMap } from '../../stores/recordHooks';
import { useAccountActions } from '../../stores/useAccountActions';
import { useIsOnline } from '../../stores/useSyncStatus';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { InfoRow } from './InfoRow';
import { SettingsGroup } from './SettingsGroup';

type Props = { isOpen: boolean; onExport: () => void; onClose: () => void };

function describeWardrobe(itemCount: number, outfitCount: number): string {
  if (itemCount === 0) return 'Your wardrobe';
  const items = formatCount(itemCount, 'item');
  return outfitCount === 0 ? items : `${items} and ${formatCount(outfitCount, 'outfit')}`;
}

export function DeleteAccountSheet({ isOpen, onExport, onClose }: Props): ReactElement {
  const itemCount = useRecordMap('item').size;
  const outfitCount = useRecordMap('outfit').size;

  return (
    <Sheet title="Delete your account?" description="This can’t be undone." isOpen={isOpen} onClose={onClose}>
      <SettingsGroup>
        <InfoRow
          icon="trash-can-outline"
          tone="danger"
          title={describeWardrobe(itemCount, outfitCount)}
          description="Erased within 30 days, with your photos, wear history and stylist chats."
        />
        <InfoRow
          icon="link-variant-off"
          tone="danger"
          title="Share links and devices"
          description="Your links stop working and every device is signed out, right away."
        />
      </SettingsGroup>
      <DeleteAction onExport={onExport} />
      <Button variant="neutral" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}

function DeleteAction({ onExport }: Pick<Props, 'onExport'>): ReactElement {
  const { deleteAccount } = useAccountActions();
  const isOnline = useIsOnline();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleDelete(): void {
    setIsDeleting(true);
    deleteAccount().catch((error: unknown) => {
      setErrorMessage(`We couldn’t confirm the deletion. ${getErrorMessage(error)}`);
      setIsDeleting(false);
    });
  }

  function renderBanner(): ReactElement {
    if (!isOnline) {
      return (
        <Banner icon="cloud-off-outline" tone="neutral" message="Deleting your account needs a connection." />
      );
    }
    if (errorMessage) return <Banner icon="alert-circle-outline" tone="danger" message={errorMessage} />;
    return <Banner icon="tray-arrow-down" message="Want a copy? Export your data first" onPress={onExport} />;
  }

  return (
    <>
      {renderBanner()}
      <Button
        variant="danger"
        label="Delete my account"
        isLoading={isDeleting}
        isDisabled={!isOnline}
        onPress={handleDelete}
      />
    </>
  );
}
