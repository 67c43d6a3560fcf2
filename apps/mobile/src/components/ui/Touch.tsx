import { Link, router, type Href } from 'expo-router';
import type { KeyboardEvent, MouseEvent, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { palette } from '@/theme';
import { navigateTo } from './pageAhead';
import { mayLeave } from './unsavedText';

export type TouchProps = Omit<PressableProps, 'style' | 'onPress'> & {
  ref?: Ref<View>;
  onPress?: () => void;
  /** Makes it a real link. */
  href?: Href;
  /** How the link is followed. `restart` empties the stack first. */
  via?: 'push' | 'replace' | 'restart';
  style?: StyleProp<ViewStyle>;
  /** Added under the pointer or finger. */
  activeStyle?: StyleProp<ViewStyle>;
};

const opensElsewhere = (event: GestureResponderEvent) => {
  const { metaKey, ctrlKey, shiftKey } = event as unknown as MouseEvent;
  return metaKey || ctrlKey || shiftKey;
};

/** The base of every control: a role, a focus ring, press feedback and link behaviour. */
export function Touch({ href, via = 'push', onPress, role, style, activeStyle, ...rest }: TouchProps) {
  const press = (event: GestureResponderEvent) => {
    if (!href) return onPress?.();
    if (Platform.OS === 'web') {
      if (opensElsewhere(event)) return;
      event.preventDefault();
    }
    onPress?.();
    void mayLeave(() => {
      if (via === 'restart' && router.canDismiss()) router.dismissAll();
      navigateTo({ href: Link.resolveHref(href) }, () => router[via === 'push' ? 'push' : 'replace'](href));
    });
  };

  // The browser presses only real buttons on Space; ticks, switches and radios need it too.
  const pressOnSpace = (event: KeyboardEvent) => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  };

  const webProps = Platform.OS === 'web' && {
    href: href && !rest.disabled ? Link.resolveHref(href) : undefined,
    onKeyDown: rest['aria-checked'] === undefined ? undefined : pressOnSpace,
  };

  return (
    <Pressable
      role={role ?? (href ? 'link' : 'button')}
      onPress={press}
      style={({ pressed, hovered }) => [
        styles.ring,
        style,
        (pressed || hovered) && !rest.disabled && activeStyle,
        pressed && styles.pressed,
      ]}
      {...webProps}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ring: { outlineColor: palette.focus },
  pressed: { opacity: 0.75 },
});
