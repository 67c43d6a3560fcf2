import { Platform } from 'react-native';
import { Touch, type TouchProps } from '@/components/ui';
import type { Destination } from './destinations';

export type DestinationProps = { destination: Destination; here: boolean };

/** A browser keeps every visit in its history; a phone starts each destination afresh. */
const via = Platform.OS === 'web' ? 'push' : 'restart';

export function DestinationLink({ destination, here, ...look }: DestinationProps & TouchProps) {
  return <Touch href={destination.href} via={via} aria-current={here ? 'page' : undefined} {...look} />;
}
