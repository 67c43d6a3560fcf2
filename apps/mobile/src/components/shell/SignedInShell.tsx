import { useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SkipLink } from '@/components/ui';
import { useViewport } from '@/hooks/useViewport';
import { useFreshPerson } from '@/services/accounts';
import { Pages } from './Pages';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

function useKeyboardShown() {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const watches = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => watches.forEach((watch) => watch.remove());
  }, []);
  return shown;
}

export function SignedInShell() {
  const { isDesktop } = useViewport();
  const keyboardShown = useKeyboardShown();
  const { bottom } = useSafeAreaInsets();
  useFreshPerson();

  return (
    <View style={[styles.fill, isDesktop && styles.beside]}>
      {Platform.OS === 'web' && <SkipLink />}
      {isDesktop && <Sidebar />}
      <View role="main" style={[styles.fill, isDesktop && !keyboardShown && { marginBottom: bottom }]}>
        <Pages />
      </View>
      {!isDesktop && !keyboardShown && <TabBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
});
