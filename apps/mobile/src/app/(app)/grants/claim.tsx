import { adminOnly } from '@laeretid/domain';
import { ClaimRun } from '@/components/grants/ClaimRun';
import { OnlyFor } from '@/components/shell';
import { PageFrame, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { useGrantOverview } from '@/services/grants';

export default function ClaimRunScreen() {
  const { t } = useWords();
  const overview = useGrantOverview();
  // The run picks its half-year once, so it waits for what is true now.
  const awaiting = overview.isFetchedAfterMount || overview.isPaused ? overview.data?.awaiting : undefined;
  if (awaiting) return <ClaimRun awaiting={awaiting} />;
  return (
    <OnlyFor roles={adminOnly}>
      <PageFrame title={t('grants.run.title')} back="/grants">
        <QueryGate query={{ ...overview, data: undefined }}>{() => null}</QueryGate>
      </PageFrame>
    </OnlyFor>
  );
}
