import { isIsoDate, todayInOslo, type Contract } from '@laeretid/domain';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { AttachmentField } from '@/components/files';
import { DateField, FormActions, useSchemaForm } from '@/components/form';
import { SchemeFields } from '@/components/grants/SchemeFields';
import { ActionButton, Columns, goBack, Panel } from '@/components/ui';
import { useWords } from '@/i18n';
import { createContract, updateContract } from '@/services/contracts';
import { toast } from '@/services/device';
import { ChangePreview } from './ChangePreview';
import { contractFormSchema, valuesOf, type ContractFormBody, type ContractFormState } from './formValues';
import { PartyFields } from './PartyFields';
import { PeriodFields } from './PeriodFields';
import { SkippedWork } from './SkippedWork';

type PartProps = { form: ContractFormState; stored?: Contract };

function AlreadyRunningFields({ form, stored, body }: PartProps & { body?: ContractFormBody }) {
  const { t } = useWords();
  const [startDate, evaluations, grants] = useWatch({
    control: form.control,
    name: ['startDate', 'evaluationsHandledUntil', 'grantsClaimedUntil'],
  });
  const isActivated = !!stored?.activatedAt;
  const applies = isActivated
    ? stored.evaluationsHandledUntil || stored.grantsClaimedUntil
    : evaluations || grants || (isIsoDate(startDate) && startDate < todayInOslo());
  if (!applies) return null;

  const terms = body && {
    id: stored?.id ?? '',
    apprenticeId: body.apprenticeId,
    startDate: body.startDate,
    endDate: body.endDate,
    breaks: stored?.breaks ?? [],
    percentages: isActivated ? stored.percentages : [{ from: null, positionPct: body.positionPct }],
    scheme: body.scheme ?? null,
    evaluationsHandledUntil: body.evaluationsHandledUntil ?? null,
    grantsClaimedUntil: body.grantsClaimedUntil ?? null,
  };
  return (
    <Panel
      title={t('contracts.form.running')}
      subtitle={t(isActivated ? 'contracts.form.onlyEarlier' : 'contracts.form.runningHelp')}
    >
      <Columns>
        <DateField form={form} name="evaluationsHandledUntil" label={t('contracts.evaluationsHandledUntil')} optional />
        <DateField
          form={form}
          name="grantsClaimedUntil"
          label={t('contracts.grantsClaimedUntil')}
          help={t('contracts.form.grantsClaimedHelp')}
          optional
        />
      </Columns>
      {terms && <SkippedWork terms={terms} />}
    </Panel>
  );
}

const planningFields = [
  'startDate',
  'endDate',
  'positionPct',
  'scheme',
  'evaluationsHandledUntil',
  'grantsClaimedUntil',
] as const;

function EditPreview({ form, stored, body }: Required<PartProps> & { body: ContractFormBody }) {
  const { t } = useWords();
  const changed = planningFields.filter((name) => body[name] !== stored[name]);
  if (changed.length === 0) return null;
  const { updatedAt, trialEndDate, positionPctFrom } = body;
  const edit = {
    updatedAt,
    trialEndDate,
    positionPctFrom,
    ...Object.fromEntries(changed.map((name) => [name, body[name]])),
  };
  return (
    <Panel title={t('contracts.preview.title')}>
      <ChangePreview change="update" contract={stored} form={form} values={edit} />
    </Panel>
  );
}

/** Edits `stored`, or makes a draft that starts from `preset`. */
export function ContractForm({ stored, preset = {} }: { stored?: Contract; preset?: Partial<Contract> }) {
  const { t } = useWords();
  const schema = contractFormSchema(stored);
  const save = (body: ContractFormBody) => (stored ? updateContract(stored, body) : createContract(body));
  const form = useSchemaForm({
    schema,
    defaults: valuesOf(stored ?? preset),
    save,
    onSaved({ id }) {
      toast.done(t('common.saved'));
      if (stored) goBack(`/contracts/${id}`);
      else router.replace(`/contracts/${id}`);
    },
  });
  const body = schema.safeParse(useWatch({ control: form.control })).data;
  const isActivated = !!stored?.activatedAt;
  const saveAndActivate = () => form.submitWith(save, ({ id }) => router.replace(`/contracts/${id}?activate=1`));

  return (
    <>
      <PartyFields form={form} stored={stored} />
      <PeriodFields form={form} stored={stored} />
      <Panel title={t('contracts.form.grantsAndScan')}>
        <SchemeFields form={form} />
        <AttachmentField form={form} name="documentUrl" label={t('contracts.scan')} />
      </Panel>
      <AlreadyRunningFields form={form} stored={stored} body={body} />
      {isActivated && body && <EditPreview form={form} stored={stored} body={body} />}
      {isActivated ? (
        <FormActions form={form} />
      ) : (
        <FormActions form={form} label={t('contracts.form.saveDraft')} variant="outlined">
          <ActionButton variant="confirming" label={t('contracts.activate')} onPress={saveAndActivate} />
        </FormActions>
      )}
    </>
  );
}
