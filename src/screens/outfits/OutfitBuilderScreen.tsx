import { useState, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { useBackButton } from '../../components/common/useBackButton';
import { useDiscardGuard } from '../../components/common/useDiscardGuard';
import { ItemPicker } from '../../components/outfit/ItemPicker';
import { OutfitForm } from '../../components/outfit/OutfitForm';
import { OutfitSelectionPanel } from '../../components/outfit/OutfitSelectionPanel';
import { useOutfitDraft } from '../../components/outfit/useOutfitDraft';
import { LIMITS } from '../../domain/limits';
import { toggleValue } from '../../domain/lists';
import { isOutfitIncomplete } from '../../domain/outfits';
import { playSuccessHaptic } from '../../services/haptics';
import { useRecord } from '../../stores/recordHooks';
import { useToast } from '../../stores/useToast';
import { layoutStyles } from '../../styles/layoutStyles';
import type { StackScreenProps } from '../../types/navigation';
import type { Outfit } from '../../types/records';

type Props = StackScreenProps<'OutfitBuilder'>;
type Step = 'items' | 'details';

export function OutfitBuilderScreen(props: Props): ReactElement {
  const outfitId = props.route.params?.outfitId;
  const outfit = useRecord('outfit', outfitId);
  if (outfitId !== undefined && !outfit) return <MissingRecordScreen recordName="outfit" />;
  return <OutfitBuilder {...props} outfit={outfit} />;
}

function OutfitBuilder({ navigation, route, outfit }: Props & { outfit: Outfit | undefined }): ReactElement {
  const draft = useOutfitDraft(outfit, route.params?.itemIds ?? []);
  const { fields, items, updateFields } = draft;
  const isIncomplete = isOutfitIncomplete(items);
  const [firstStep] = useState<Step>(isIncomplete ? 'items' : 'details');
  const [step, setStep] = useState(firstStep);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { discardSheet, allowLeaving } = useDiscardGuard(draft.hasChanges);
  const { showToast } = useToast();

  const isFirstStep = step === firstStep;
  useBackButton(!isFirstStep, () => setStep(firstStep));

  function saveOutfit(): void {
    const outfitId = draft.saveOutfit();
    playSuccessHaptic();
    showToast({ message: 'Outfit saved' });
    allowLeaving();
    if (outfit) navigation.goBack();
    else navigation.replace('OutfitDetail', { outfitId });
  }

  const completeLabel = step === 'items' ? 'Next' : 'Save outfit';
  return (
    <Screen>
      <StackHeader
        title={outfit ? 'Edit outfit' : 'New outfit'}
        backAction={isFirstStep ? 'close' : 'back'}
        onBack={isFirstStep ? undefined : () => setStep(firstStep)}
      />
      {step === 'details' ? (
        <OutfitForm draft={draft} onChangeItems={() => setStep('items')} />
      ) : (
        <>
          {/* The search results need the panel's space while the keyboard is open. */}
          {!isKeyboardVisible && (
            <OutfitSelectionPanel
              items={items}
              layout={draft.layout}
              onRemove={(itemId) => updateFields({ itemIds: toggleValue(fields.itemIds, itemId) })}
            />
          )}
          <ItemPicker
            selectedIds={fields.itemIds}
            maxCount={LIMITS.maxOutfitItemCount}
            onChange={(itemIds) => updateFields({ itemIds })}
          />
        </>
      )}
      <BottomBar>
        <Button
          label={isIncomplete ? `Pick at least ${LIMITS.minOutfitItemCount} items` : completeLabel}
          isDisabled={isIncomplete}
          onPress={step === 'items' ? () => setStep('details') : saveOutfit}
          style={layoutStyles.fill}
        />
      </BottomBar>
      {discardSheet}
    </Screen>
  );
}
