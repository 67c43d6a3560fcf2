import type { Href } from 'expo-router';

export const logHref = ({ apprenticeId, contractId }: { apprenticeId: string; contractId: string }): Href =>
  `/apprentices/${apprenticeId}/follow-up?contract=${contractId}`;
