import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';

type ModalProps = { ref: Ref<{ present: () => void }>; children: ReactNode };

function BottomSheetModal({ ref, children }: ModalProps) {
  useImperativeHandle(ref, () => ({ present: () => {} }));
  return <Portal>{children}</Portal>;
}

/** The library's own mock renders a sheet in place. This one renders it through a portal, as the library does. */
export const bottomSheetMock = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModalProvider: PortalProvider,
  BottomSheetModal,
};
