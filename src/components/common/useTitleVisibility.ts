import { useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { textStyles } from '../../styles/typography';

type TitleVisibility = {
  /** True once the title's first line has scrolled under the header. */
  isTitleHidden: boolean;
  /** For the title, which has to be a direct child of the scroll view. */
  handleTitleLayout: (event: LayoutChangeEvent) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

export function useTitleVisibility(): TitleVisibility {
  const thresholdOffset = useRef(Infinity);
  const [isTitleHidden, setIsTitleHidden] = useState(false);

  return {
    isTitleHidden,
    handleTitleLayout: ({ nativeEvent }) => {
      thresholdOffset.current = nativeEvent.layout.y + textStyles.subtitle.lineHeight;
    },
    handleScroll: ({ nativeEvent }) =>
      setIsTitleHidden(nativeEvent.contentOffset.y > thresholdOffset.current),
  };
}
