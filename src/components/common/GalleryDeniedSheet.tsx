import type { ReactElement, ReactNode } from 'react';
import { useAppStores } from '../../stores/AppStoresContext';
import { Button } from './Button';
import { Sheet } from './Sheet';

type Props = {
  description: string;
  isOpen: boolean;
  onClose: () => void;
  /** Further actions, shown below Open settings. */
  children?: ReactNode;
};

export function GalleryDeniedSheet({ children, ...sheetProps }: Props): ReactElement {
  const { services, reportError } = useAppStores();

  function openSettings(): void {
    sheetProps.onClose();
    services.openSystemSettings().catch(reportError);
  }

  return (
    <Sheet title="Hemline can’t save to your photos" {...sheetProps}>
      <Button label="Open settings" onPress={openSettings} />
      {children}
    </Sheet>
  );
}
