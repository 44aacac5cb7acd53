import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useAccountActions } from '../../stores/useAccountActions';
import { useIsOnline } from '../../stores/useSyncStatus';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { InfoRow } from './InfoRow';
import { SettingsGroup } from './SettingsGroup';

type Props = { isOpen: boolean; onClose: () => void };

const BUTTON_LABELS = { idle: 'Export', exporting: 'Preparing your export…', failed: 'Retry' };

export function ExportSheet({ isOpen, onClose }: Props): ReactElement {
  return (
    <Sheet
      title="Export your data"
      description="One ZIP file, yours to keep."
      isOpen={isOpen}
      onClose={onClose}
    >
      <SettingsGroup>
        <InfoRow icon="table" title="Spreadsheets" description="Your items and your wear history" />
        <InfoRow
          icon="image-multiple-outline"
          title="Every image"
          description="Photos, cutouts, collages and try-ons"
        />
        <InfoRow icon="code-json" title="Every record" description="Outfits, chats and settings, as JSON" />
      </SettingsGroup>
      <ExportAction onExported={onClose} />
    </Sheet>
  );
}

/** Unmounting it, by closing the sheet, cancels the download. */
function ExportAction({ onExported }: { onExported: () => void }): ReactElement {
  const { exportAccount } = useAccountActions();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<keyof typeof BUTTON_LABELS>('idle');
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function handleExport(): void {
    controllerRef.current = new AbortController();
    setStatus('exporting');
    exportAccount(controllerRef.current.signal).then(onExported, () => setStatus('failed'));
  }

  return (
    <>
      {!isOnline && (
        <Banner icon="cloud-off-outline" tone="neutral" message="Exporting needs a connection." />
      )}
      {isOnline && status === 'failed' && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message="The export didn’t finish. Check your connection and your free storage."
        />
      )}
      <Button
        label={BUTTON_LABELS[status]}
        isLoading={status === 'exporting'}
        isDisabled={!isOnline}
        onPress={handleExport}
      />
    </>
  );
}
