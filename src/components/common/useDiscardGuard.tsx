import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

type DiscardGuard = {
  /** Render this within the screen. */
  discardSheet: ReactElement;
  /** Call after saving, before navigating away, so that the screen closes without the question. */
  allowLeaving: () => void;
};

/** Asks before a screen with unsaved changes is left by its button, Android back or a swipe. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardSheet: (
      <ConfirmSheet
        title="Discard your changes?"
        description="What you changed here hasn’t been saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isOpen={blockedAction !== null}
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
