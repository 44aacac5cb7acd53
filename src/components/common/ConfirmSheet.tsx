import type { ReactElement } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  /** Names what is lost. */
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isOpen: boolean;
  /** The caller closes the sheet. */
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  ...sheetProps
}: Props): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="neutral" label={cancelLabel} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
