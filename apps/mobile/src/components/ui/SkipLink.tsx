import { usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '@/i18n';
import { corners, palette, space } from '@/theme';
import { Touch } from './Touch';
import { Txt } from './Txt';

function focusTitle() {
  const title = document.querySelector('h1');
  title?.setAttribute('tabindex', '-1');
  title?.focus({ preventScroll: true });
}

/** A keyboard's way past the menu, on the web. A page opened from the menu or a list also starts at its title. */
export function SkipLink() {
  const { t } = useWords();
  const [focused, setFocused] = useState(false);
  const pathname = usePathname();
  const shown = useRef(pathname);

  useEffect(() => {
    if (shown.current === pathname) return;
    shown.current = pathname;
    const frame = requestAnimationFrame(() => document.activeElement?.closest('main, [role=dialog]') ?? focusTitle());
    return () => cancelAnimationFrame(frame);
  }, [pathname]);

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
