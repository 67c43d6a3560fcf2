import {
  defaultScheme,
  formatDate,
  formatNok,
  fields,
  grantRateInput,
  type GrantRate,
  type RateEffect,
} from '@laeretid/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField, FormDialog, TextField, useSchemaForm } from '@/components/form';
import { ActionButton, Dialog, QueryGate, SelectBox, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { toast } from '@/services/device';
import { previewRate, removeRate, saveRate, useRateRemovalEffect } from '@/services/grants';
import { kroner } from './amounts';
import { useChoiceOptions } from './choices';
import { GrantEffectSummary } from './GrantEffectSummary';

const schema = grantRateInput.extend({ updatedAt: fields.timestamp.optional() });

const NEW_SCHEME = '+';

/** The first press shows what the rate would change, and the second saves it. */
export function RateDialog({ rate, onClose }: { rate?: GrantRate; onClose: () => void }) {
  const { t } = useWords();
  const { schemes } = useChoiceOptions();
  const [isNewScheme, setIsNewScheme] = useState(false);
  const [checked, setChecked] = useState<{ typed: string; effect: RateEffect }>();
  const form = useSchemaForm({
    schema,
    defaults: {
      updatedAt: rate?.updatedAt,
      scheme: rate?.scheme ?? defaultScheme,
      validFrom: rate?.validFrom ?? '',
      monthlyAmountNok: formatNok(rate?.monthlyAmountNok ?? ''),
    },
    save: (body) => saveRate(body, rate?.id),
    onSaved: () => {
      toast.done(t('common.saved'));
      onClose();
    },
  });
  const values = useWatch({ control: form.control });
  const typed = JSON.stringify(values);
  const effect = checked?.typed === typed ? checked.effect : undefined;
  const check = () =>
    form.submitWith(
      (body) => previewRate({ id: rate?.id, rate: body }),
      (result) => setChecked({ typed, effect: result }),
    );
  const staged = effect ? form : { ...form, submit: check };

  const chooseScheme = (scheme: string) => {
    setIsNewScheme(scheme === NEW_SCHEME);
    form.setValue('scheme', scheme === NEW_SCHEME ? '' : scheme, { shouldDirty: true });
  };

  return (
    <FormDialog
      form={{ ...staged, isDirty: form.isDirty || !!checked }}
      title={t(rate ? 'grants.rate.correct' : 'grants.rate.add')}
      label={t(effect ? 'common.save' : 'grants.rate.review')}
      onClose={onClose}
    >
      <SelectBox
        label={t('grants.scheme')}
        options={[...schemes, { value: NEW_SCHEME, label: t('grants.rate.newScheme') }]}
        value={isNewScheme ? NEW_SCHEME : (values.scheme ?? '')}
        onChange={chooseScheme}
      />
      {isNewScheme && <TextField form={staged} name="scheme" label={t('grants.rate.schemeName')} />}
      <DateField form={staged} name="validFrom" label={t('grants.validFrom')} />
      <TextField
        form={staged}
        name="monthlyAmountNok"
        kind="decimal"
        label={t('grants.rate.amount')}
        help={t('grants.rate.amountHelp')}
      />
      {effect && <GrantEffectSummary effect={effect} />}
    </FormDialog>
  );
}

export function RemoveRateDialog({ rate, onClose }: { rate: GrantRate; onClose: () => void }) {
  const { t } = useWords();
  const effect = useRateRemovalEffect(rate.id);
  const actions = (
    <>
      <ActionButton
        variant="destructive"
        label={t('grants.rate.remove')}
        disabled={!effect.data}
        onPress={() => removeRate(rate.id).then(onClose)}
      />
      <ActionButton variant="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('grants.rate.remove')} onClose={onClose} actions={actions}>
      <Txt>
        {[rate.scheme, t('grants.fromDate', { date: formatDate(rate.validFrom) }), kroner(rate.monthlyAmountNok)].join(
          ' · ',
        )}
      </Txt>
      <QueryGate query={effect}>{(loaded) => <GrantEffectSummary effect={loaded} />}</QueryGate>
    </Dialog>
  );
}
