import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClosets, useRecordActions } from '../../stores/recordHooks';
import { layoutStyles } from '../../styles/layoutStyles';
import { sizes, spacing } from '../../styles/metrics';
import type { Closet } from '../../types/records';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { ClosetOptions } from './ClosetOptions';
import { NewClosetSheet } from './NewClosetSheet';

type Props = { currentCloset: Closet };

/** The Closet tab's title, which opens the list of closets. */
export function ClosetSwitcher({ currentCloset }: Props): ReactElement {
  const navigation = useNavigation();
  const closets = useClosets();
  const { selectCloset } = useRecordActions();
  const [openSheet, setOpenSheet] = useState<'closets' | 'newCloset' | null>(null);

  function switchCloset({ id }: { id: string }): void {
    setOpenSheet(null);
    selectCloset(id);
  }

  function openScreen(screenName: 'Archive' | 'Closets'): void {
    setOpenSheet(null);
    navigation.navigate(screenName);
  }

  return (
    <>
      <Touchable
        aria-label={`${currentCloset.name}, switch closet`}
        onPress={() => setOpenSheet('closets')}
        style={styles.title}
      >
        <AppText role="heading" variant="title" numberOfLines={1} style={layoutStyles.shrink}>
          {currentCloset.name}
        </AppText>
        <Icon name="chevron-down" size={24} />
      </Touchable>
      <Sheet title="Your closets" isOpen={openSheet === 'closets'} onClose={() => setOpenSheet(null)}>
        <ClosetOptions closets={closets} selectedId={currentCloset.id} onSelect={switchCloset} />
        <OptionRow
          icon="archive-outline"
          title="Archive"
          description="Put away, with their history kept"
          onPress={() => openScreen('Archive')}
        />
        <View style={[layoutStyles.row, styles.actions]}>
          <Button variant="neutral" label="Manage" onPress={() => openScreen('Closets')} />
          <Button
            icon="plus"
            label="New closet"
            onPress={() => setOpenSheet('newCloset')}
            style={layoutStyles.fill}
          />
        </View>
      </Sheet>
      <NewClosetSheet
        isOpen={openSheet === 'newCloset'}
        onClose={() => setOpenSheet(null)}
        onCreated={switchCloset}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  actions: { marginTop: spacing.sm },
});
