import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';
import { Touch, Txt } from '@/components/ui';
import { reportFailure } from '@/services/api';
import { measures, palette, space } from '@/theme';

/** An address or a number that opens the device's mail or phone app. */
export function ContactLink({ scheme, text }: { scheme: 'mailto' | 'tel'; text: string }) {
  const target = scheme === 'tel' ? text.replace(/[^+\d]/g, '') : text.split('@').map(encodeURIComponent).join('@');
  return (
    <Touch role="link" style={styles.link} onPress={() => void openURL(`${scheme}:${target}`).catch(reportFailure)}>
      <Txt selectable color={palette.accent} style={styles.text}>
        {text}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  link: {
    maxWidth: '100%',
    minHeight: measures.touch,
    marginVertical: -space.md,
    paddingVertical: space.md,
    justifyContent: 'center',
  },
  text: { fontWeight: '500', textDecorationLine: 'underline' },
});
