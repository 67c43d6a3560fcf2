import type { GrantEffect, RateEffect } from '@laeretid/domain';
import { Callout } from '@/components/ui';
import { useWords } from '@/i18n';
import { isZero, kroner, signed } from './amounts';

/** What a change to a contract or a rate will do to grants. */
export function GrantEffectSummary({ effect }: { effect: RateEffect & Partial<GrantEffect> }) {
  const { t } = useWords();
  const counted = (name: 'added' | 'removed' | 'changed' | 'withoutRate' | 'toSettle') => {
    const count = effect[name];
    return count ? t(`grants.effect.${name}`, { count }) : '';
  };
  const sums = {
    before: kroner(effect.beforeNok),
    after: kroner(effect.afterNok),
    difference: signed(effect.differenceNok),
  };
  const lines = [
    counted('added'),
    counted('removed'),
    counted('changed'),
    isZero(effect.differenceNok) ? '' : t('grants.effect.sums', sums),
    counted('withoutRate'),
    counted('toSettle'),
  ].filter(Boolean);
  return (
    <Callout
      icon="grant"
      tone={effect.withoutRate + effect.toSettle > 0 ? 'attention' : 'info'}
      title={t('grants.effect.title')}
      message={lines.join('\n') || t('grants.effect.none')}
    />
  );
}
