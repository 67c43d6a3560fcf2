import { createContext, useContext, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/theme';

const RevealContext = createContext<(target: View | null) => void>(() => {});

/** Gives a function that scrolls a view into sight in the surrounding page or dialog. */
export const useReveal = () => useContext(RevealContext);

type Props = { children: ReactNode; style?: StyleProp<ViewStyle>; contentStyle?: StyleProp<ViewStyle> };

export function Scroller({ children, style, contentStyle }: Props) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const reveal = (target: View | null) => {
    if (!content.current) return;
    target?.measureLayout(content.current, (_left, top) => scroll.current?.scrollTo({ y: top - space.xl }));
  };

  return (
    <ScrollView
      ref={scroll}
      style={style}
      contentContainerStyle={{ flexGrow: 1 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
