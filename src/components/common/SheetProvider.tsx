import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
  type ComponentType,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetIdsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);
const TopSheetIdContext = createContext<string | null>(null);

/** Draws sheets above `children`. A screen reader reaches the top sheet only, or `children` when none is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  return (
    <SetOpenSheetIdsContext value={setOpenSheetIds}>
      <TopSheetIdContext value={openSheetIds.at(-1) ?? null}>
        <BottomSheetModalProvider>
          <Layer sheetId={null}>{children}</Layer>
        </BottomSheetModalProvider>
      </TopSheetIdContext>
    </SetOpenSheetIdsContext>
  );
}

/** `sheetId` is null for the screen below every sheet. */
function Layer({ sheetId, children }: PropsWithChildren<{ sheetId: string | null }>): ReactElement {
  const isCovered = useContext(TopSheetIdContext) !== sheetId;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

/** Registers an open sheet for as long as the caller is mounted. Returns the sheet's `containerComponent`. */
export function useSheetLayer(): ComponentType<PropsWithChildren> {
  const sheetId = useId();
  const setOpenSheetIds = useContext(SetOpenSheetIdsContext);
  if (!setOpenSheetIds) throw new Error('useSheetLayer was called outside SheetProvider');

  useEffect(() => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [setOpenSheetIds, sheetId]);

  return useCallback(
    ({ children }: PropsWithChildren) => <Layer sheetId={sheetId}>{children}</Layer>,
    [sheetId],
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
