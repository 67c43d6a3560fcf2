import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lies over the page and lets every press through. */
export function TopLayer({ children }: { children: ReactNode }) {
  return <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>{children}</View>;
}
