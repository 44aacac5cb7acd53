import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, type ComponentType, type PropsWithChildren, type Ref } from 'react';

type ModalProps = PropsWithChildren<{
  ref: Ref<{ present: () => void }>;
  containerComponent: ComponentType<PropsWithChildren>;
}>;

function BottomSheetModal({ ref, containerComponent: Container, children }: ModalProps) {
  useImperativeHandle(ref, () => ({ present: () => {} }));
  return (
    <Portal>
      <Container>{children}</Container>
    </Portal>
  );
}

/** The library's own mock renders a sheet in place. This one renders it through a portal, as the library does. */
export const bottomSheetMock = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModalProvider: PortalProvider,
  BottomSheetModal,
};
