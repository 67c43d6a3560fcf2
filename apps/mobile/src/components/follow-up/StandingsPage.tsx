import { contractStatusWords, formatDate, type FollowUpStanding } from '@laeretid/domain';
import { StyleSheet, View } from 'react-native';
import { CheckBox, Filters, ListPage, ListRow, Txt } from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { useStandings } from '@/services/follow-up';
import { useOffice } from '@/services/offices';
import { palette, space } from '@/theme';
import { logHref } from './links';
import { OfficeTabs } from './OfficeTabs';

type Switches = Record<'mine' | 'flagged' | 'byCompany', 'true'>;

function StandingRow({ standing, showsCompany }: { standing: FollowUpStanding; showsCompany: boolean }) {
  const { t, say } = useWords();
  const { nextStep, lastContact, flagged, status } = standing;
  const step =
    nextStep &&
    `${t('followUp.step.line', { text: `${formatDate(nextStep.date)}, ${nextStep.text}` })} (${nextStep.responsibleName})`;
  return (
    <ListRow
      title={standing.apprenticeName}
      subtitle={[showsCompany ? standing.companyName : standing.trade, step].filter(Boolean).join('\n')}
      detail={lastContact ? t('followUp.lastContact', { date: formatDate(lastContact) }) : t('followUp.noContact')}
      pills={[
        status === 'suspended' && { label: say(contractStatusWords[status]), tone: 'attention' },
        {
          label: t(flagged ? 'followUp.flaggedDays' : 'followUp.silentDays', { count: standing.silentDays }),
          tone: flagged ? 'wrong' : 'neutral',
        },
      ]}
      href={logHref(standing)}
    />
  );
}

export function StandingsPage() {
  const { t } = useWords();
  const isAdmin = useMe().role === 'admin';
  const days = useOffice().data?.followUpIntervalDays;
  const [{ q, ...switches }, setFilters] = useUrlFilters<Switches & { q: string }>();
  const { mine, flagged, byCompany } = switches;
  const standings = useStandings({ q, mine: mine && true, flagged: flagged && true, byCompany: byCompany && true });
  const rows = standings.data?.map((standing, index, all) => ({
    ...standing,
    id: standing.contractId,
    opensGroup: !!byCompany && standing.companyId !== all[index - 1]?.companyId,
  }));

  const tickBox = (name: keyof Switches, label: string) => (
    <CheckBox label={label} value={!!switches[name]} onChange={(on) => setFilters({ [name]: on ? 'true' : '' })} />
  );

  return (
    <ListPage
      title={t('followUp.title')}
      subtitle={days ? t('followUp.officeSubtitle', { days }) : undefined}
      list={{ ...standings, data: rows }}
      filtered={!!(q || mine || flagged)}
      empty={{ icon: 'followUp', title: t('followUp.noStandings.title'), message: t('followUp.noStandings.message') }}
      renderRow={(row) => (
        <>
          {row.opensGroup && (
            <View style={styles.group}>
              <Txt variant="label" heading={2}>
                {row.companyName}
              </Txt>
            </View>
          )}
          <StandingRow standing={row} showsCompany={isAdmin && !byCompany} />
        </>
      )}
    >
      {isAdmin && <OfficeTabs />}
      <Filters
        search={{
          label: t(isAdmin ? 'followUp.searchStandings' : 'common.search'),
          value: q,
          onChange: (q) => setFilters({ q }),
        }}
        active={[mine, flagged, byCompany].filter(Boolean).length}
        onClear={() => setFilters({ mine: '', flagged: '', byCompany: '' })}
      >
        {isAdmin && tickBox('mine', t('followUp.mine'))}
        {tickBox('flagged', t('followUp.flaggedOnly'))}
        {isAdmin && tickBox('byCompany', t('followUp.byCompany'))}
      </Filters>
    </ListPage>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: palette.accentTint },
});
