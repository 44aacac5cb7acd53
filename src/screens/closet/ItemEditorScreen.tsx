import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ItemForm } from '../../components/closet/ItemForm';
import { useItemEditor } from '../../components/closet/useItemEditor';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { ItemImage } from '../../components/common/ItemImage';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { StackHeader } from '../../components/common/StackHeader';
import { TextField } from '../../components/common/TextField';
import { useDiscardGuard } from '../../components/common/useDiscardGuard';
import { PhotoRepairBanner } from '../../components/review/PhotoRepairBanner';
import { PhotoRepairSheet } from '../../components/review/PhotoRepairSheet';
import { LIMITS } from '../../domain/limits';
import { getItemName } from '../../domain/vocabulary';
import { playSuccessHaptic } from '../../services/haptics';
import { useRecord } from '../../stores/recordHooks';
import { useReviewActions } from '../../stores/reviewHooks';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import type { StackScreenProps } from '../../types/navigation';
import type { Item } from '../../types/records';

export function ItemEditorScreen({ route }: StackScreenProps<'ItemEditor'>): ReactElement {
  const item = useRecord('item', route.params.itemId);
  return item ? <ItemEditorContent item={item} /> : <MissingRecordScreen recordName="item" />;
}

function ItemEditorContent({ item }: { item: Item }): ReactElement {
  const navigation = useNavigation();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const editor = useItemEditor(item);
  const { discardSheet, allowLeaving } = useDiscardGuard(editor.hasChanges);
  const { discardCards } = useReviewActions();
  const [isRepairingPhoto, setIsRepairingPhoto] = useState(false);
  const isInReview = item.status === 'review';

  function saveItem(): void {
    // The price, the only field that can be invalid, is near the end of the form.
    if (!editor.saveDraft()) return scrollViewRef.current?.scrollToEnd();
    playSuccessHaptic();
    allowLeaving();
    navigation.goBack();
  }

  function discardItem(): void {
    allowLeaving();
    navigation.goBack();
    discardCards([item.id]);
  }

  return (
    <Screen>
      <StackHeader title={isInReview ? 'Review item' : 'Edit item'} backAction="close" />
      <ScreenScrollView ref={scrollViewRef}>
        <View style={styles.summary}>
          <ItemImage item={item} style={styles.image} />
          <View style={layoutStyles.fill}>
            <TextField
              label="Name"
              placeholder={getItemName({ ...editor.draft, name: '' })}
              maxLength={LIMITS.itemNameLength}
              value={editor.draft.name}
              onChangeText={(name) => editor.updateDraft({ name })}
            />
            <Button
              variant="neutral"
              size="small"
              icon="image-edit-outline"
              label="Fix photo"
              onPress={() => setIsRepairingPhoto(true)}
              style={styles.photoButton}
            />
          </View>
        </View>
        <PhotoRepairBanner item={item} />
        <ItemForm editor={editor} />
      </ScreenScrollView>
      <BottomBar>
        {isInReview && <Button variant="neutral" label="Discard" onPress={discardItem} />}
        <Button
          label={isInReview ? 'Save to closet' : 'Save changes'}
          isDisabled={item.status === 'processing'}
          onPress={saveItem}
          style={layoutStyles.fill}
        />
      </BottomBar>
      <PhotoRepairSheet item={item} isOpen={isRepairingPhoto} onClose={() => setIsRepairingPhoto(false)} />
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  image: { width: 122 },
  photoButton: { alignSelf: 'flex-start', marginTop: 6 },
});
