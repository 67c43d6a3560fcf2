import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '@/i18n';
import { corners, palette, space } from '@/theme';
import { Touch } from './Touch';
import { Txt } from './Txt';

function focusTitle() {
  // The titles of hidden pages take no focus.
  for (const title of document.querySelectorAll('h1')) {
    title.tabIndex = -1;
    title.focus();
  }
}

/** A keyboard's way past the menu, on the web. */
export function SkipLink() {
  const { t } = useWords();
  const [focused, setFocused] = useState(false);

  return (
    <Touch
      onPress={focusTitle}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.link, !focused && styles.away]}
    >
      <Txt variant="strong">{t('shell.skip')}</Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  link: {
    position: 'absolute',
    top: space.lg,
    left: space.lg,
    zIndex: 1,
    padding: space.lg,
    borderRadius: corners.control,
    backgroundColor: palette.card,
  },
  away: { top: -1000 },
});
