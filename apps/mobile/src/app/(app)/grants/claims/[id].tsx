import { adminOnly, formatMonths } from '@laeretid/domain';
import { useLocalSearchParams } from 'expo-router';
import { ClaimDetails } from '@/components/grants/ClaimDetails';
import { claimPill, withNarrowing } from '@/components/grants/claimWords';
import { OnlyFor } from '@/components/shell';
import { PageFrame, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { useClaim } from '@/services/grants';

export default function ClaimScreen() {
  const words = useWords();
  const { t, language } = words;
  const query = useClaim(useLocalSearchParams<{ id: string }>().id);
  const claim = query.data;
  return (
    <OnlyFor roles={adminOnly}>
      <PageFrame
        title={claim ? t('grants.claim.title', { number: claim.number }) : t('grants.claim.one')}
        subtitle={claim && withNarrowing(claim, formatMonths(claim, language))}
        pill={claim && claimPill(claim, words)}
        back="/grants/claims"
      >
        <QueryGate query={query}>{(loaded) => <ClaimDetails claim={loaded} />}</QueryGate>
      </PageFrame>
    </OnlyFor>
  );
}
