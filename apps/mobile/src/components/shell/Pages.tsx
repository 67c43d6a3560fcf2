import { Stack } from 'expo-router';
import { palette } from '@/theme';

/** A phone stacks its pages. */
export function Pages() {
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }} />;
}
