import {
  allowsGrantAction,
  describeWorking,
  formatMonth,
  grantStatusWords,
  noRateWords,
  type GrantPeriod,
} from '@laeretid/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Inline, Pill, Touch, Txt } from '@/components/ui';
import { useViewport } from '@/hooks/useViewport';
import { useWords } from '@/i18n';
import { reopenPeriod } from '@/services/grants';
import { measures, palette, space, textScale } from '@/theme';
import { kroner, statusTones } from './amounts';
import { periodDialogs } from './PeriodDialogs';
import { datesOf, differenceOf, storyOf } from './periodLines';

function PeriodActions({ period, name, linksToClaim }: { period: GrantPeriod; name: string; linksToClaim: boolean }) {
  const { t } = useWords();
  const [open, setOpen] = useState<keyof typeof periodDialogs>();
  const OpenDialog = open && periodDialogs[open];
  const button = (action: keyof typeof periodDialogs | 'reopen', variant: 'outlined' | 'text' = 'outlined') => {
    const label = t(`grants.period.${action}`);
    const press = () => (action === 'reopen' ? reopenPeriod(period.id) : setOpen(action));
    return (
      <ActionButton
        compact
        variant={variant}
        label={label}
        spokenLabel={t('grants.rowAction', { action: label, row: name })}
        onPress={press}
      />
    );
  };
  return (
    <Inline>
      {allowsGrantAction(period, 'claim') && period.amountNok !== null && button('claim')}
      {allowsGrantAction(period, 'pay') && button('pay')}
      {allowsGrantAction(period, 'reject') && button('reject', 'text')}
      {allowsGrantAction(period, 'reopen') && !period.reopened && button('reopen')}
      {!!period.toSettle?.differenceNok && button('settle')}
      {linksToClaim && !period.toSettle && !!period.claimId && (
        <ActionButton
          compact
          variant="text"
          label={t('grants.period.openClaim')}
          href={`/grants/claims/${period.claimId}`}
        />
      )}
      {OpenDialog && <OpenDialog period={period} onClose={() => setOpen(undefined)} />}
    </Inline>
  );
}

type Props = {
  period: GrantPeriod;
  /** `office` is a list of many apprentices' periods, and `review` has no buttons. */
  within: 'contract' | 'office' | 'claim' | 'review';
};

/** A period with its working, what has happened to it, and what can be done next. */
export function PeriodRow({ period, within }: Props) {
  const words = useWords();
  const { say, language } = words;
  const { isDesktop } = useViewport();
  const emphasis = within === 'claim' || within === 'review' ? 'label' : 'strong';
  const month = formatMonth(period.month, language);
  const name = within === 'office' ? `${period.apprenticeName}, ${month}` : month;
  const [working, story, difference] = [
    describeWorking(period.working),
    storyOf(period, words),
    differenceOf(period, words),
  ];

  return (
    <View role="group" aria-label={name} style={[styles.row, isDesktop && styles.wide]}>
      <View style={[styles.facts, isDesktop && styles.fill]}>
        <View style={styles.heading}>
          {within === 'office' ? (
            <Touch
              href={`/apprentices/${period.apprenticeId}/grants?contract=${period.contractId}`}
              style={[styles.name, styles.link]}
            >
              <Txt variant="strong" color={palette.accent}>
                {period.apprenticeName}
              </Txt>
              <Txt variant="supporting">{period.companyName}</Txt>
            </Touch>
          ) : (
            <Txt variant={emphasis} style={styles.name}>
              {month}
            </Txt>
          )}
          <View style={[styles.heading, styles.figures]}>
            <Txt variant={emphasis} tone={period.amountNok === null ? 'attention' : undefined} style={styles.amount}>
              {period.amountNok === null ? say(noRateWords) : kroner(period.amountNok)}
            </Txt>
            {within !== 'review' && (
              <View style={isDesktop && styles.status}>
                <Pill label={say(grantStatusWords[period.status])} tone={statusTones[period.status]} />
              </View>
            )}
          </View>
        </View>
        <View style={styles.details}>
          <Txt variant="supporting">{datesOf(period)}</Txt>
          {!!working && <Txt variant="supporting">{working}</Txt>}
        </View>
        {story.length > 0 && (
          <Txt variant="supporting" color={palette.body}>
            {story.join(' · ')}
          </Txt>
        )}
        {!!difference && (
          <Txt variant="supporting" tone="attention">
            {difference}
          </Txt>
        )}
      </View>
      {within !== 'review' && (
        <View style={isDesktop && styles.actions}>
          <PeriodActions period={period} name={name} linksToClaim={within !== 'claim'} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  wide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  facts: { gap: 2 },
  fill: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
  figures: { maxWidth: '100%' },
  name: { flexGrow: 1, flexShrink: 1 },
  link: { minHeight: measures.touch, justifyContent: 'center' },
  amount: { fontVariant: ['tabular-nums'] },
  status: { width: 96 * textScale, alignItems: 'flex-end' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  actions: { width: 280 * textScale },
});
