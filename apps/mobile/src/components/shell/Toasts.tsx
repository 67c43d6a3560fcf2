import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';
import { Glyph, Txt } from '@/components/ui';
import { corners, measures, palette, space, tones } from '@/theme';
import { TopLayer } from './TopLayer';

function Bubble({ text, failed }: { text?: string; failed?: boolean }) {
  return (
    <View role="alert" style={[styles.bubble, failed && styles.failed]}>
      <Glyph name={failed ? 'error' : 'done'} color={palette.onAccent} />
      <Txt color={palette.onAccent} style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

const config = {
  success: ({ text1 }: { text1?: string }) => <Bubble text={text1} />,
  error: ({ text1 }: { text1?: string }) => <Bubble text={text1} failed />,
};

export function Toasts() {
  const { top } = useSafeAreaInsets();
  return (
    <TopLayer>
      <ToastManager config={config} useModal={false} showProgressBar={false} topOffset={top + measures.touch} />
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: measures.dialog,
    marginHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corners.control,
    backgroundColor: palette.sidebar,
  },
  failed: { backgroundColor: tones.wrong.ink },
  text: { flexShrink: 1 },
});
