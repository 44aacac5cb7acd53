import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../styles/layoutStyles';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

type Props = { children: ReactNode };

/** Draws sheets above `children`, and hides `children` from screen readers while a sheet is open. */
export function SheetProvider({ children }: Props): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const hasOpenSheet = openSheetCount > 0;
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={hasOpenSheet}
          importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
          style={layoutStyles.fill}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Counts the calling component as an open sheet for as long as it is mounted. */
export function useSheetRegistration(): void {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  if (!setOpenSheetCount) throw new Error('useSheetRegistration was called outside SheetProvider');

  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}
