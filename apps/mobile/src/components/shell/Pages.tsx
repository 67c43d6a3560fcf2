import { Slot, Stack } from 'expo-router';
import { palette } from '@/theme';

/** A phone stacks its pages. */
export function Pages() {
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }} />;
}

/** The sub-route that a layout shows under its `TabStrip`. */
export function CurrentTab() {
  return <Slot />;
}
