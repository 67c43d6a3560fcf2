import type { Contract, Person } from '@laeretid/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CompanyField } from '@/components/companies/CompanyField';
import { RecordField } from '@/components/form';
import { TradeField } from '@/components/offices/TradeField';
import { InviteDialog } from '@/components/people/dialogs';
import { ActionButton, Columns, Inline, Panel, Pile } from '@/components/ui';
import { useWords } from '@/i18n';
import { searchAdministrators, searchApprentices, usePerson } from '@/services/people';
import type { ContractFormState } from './formValues';

export function PartyFields({ form, stored }: { form: ContractFormState; stored?: Contract }) {
  const { t } = useWords();
  const [apprenticeId, responsibleId] = useWatch({ control: form.control, name: ['apprenticeId', 'responsibleId'] });
  const apprentice = usePerson(apprenticeId).data;
  const responsible = usePerson(responsibleId).data;
  const [adding, setAdding] = useState(false);
  const isFixed = !!stored?.activatedAt;

  const choose = ({ id, trade }: Person) => {
    const asTyped = { shouldDirty: true, shouldValidate: true };
    form.setValue('apprenticeId', id, asTyped);
    if (trade && !form.getValues('trade')) form.setValue('trade', trade, asTyped);
  };

  return (
    <Panel title={t('contracts.form.parties')} subtitle={isFixed ? t('contracts.form.partiesFixed') : undefined}>
      <Columns>
        <Pile gap="xs">
          <RecordField
            form={form}
            name="apprenticeId"
            label={t('people.apprentice')}
            search={searchApprentices}
            valueName={apprentice?.name ?? stored?.apprenticeName}
            describe={({ email, companyName }) => [email, companyName].filter(Boolean).join(' · ')}
            onPick={choose}
            disabled={isFixed}
          />
          {!isFixed && (
            <Inline>
              <ActionButton
                compact
                variant="text"
                icon="add"
                label={t('people.addApprentice')}
                onPress={() => setAdding(true)}
              />
            </Inline>
          )}
        </Pile>
        <CompanyField form={form} label={t('companies.one')} storedName={stored?.companyName} disabled={isFixed} />
      </Columns>
      <Columns>
        <TradeField form={form} name="trade" />
        <RecordField
          form={form}
          name="responsibleId"
          label={t('contracts.responsible')}
          search={searchAdministrators}
          valueName={responsible?.name}
          optional
        />
      </Columns>
      {adding && (
        <InviteDialog
          title={t('people.addApprentice')}
          note={t('people.invite.apprenticeNote')}
          known={{ role: 'apprentice' }}
          onInvited={choose}
          onClose={() => setAdding(false)}
        />
      )}
    </Panel>
  );
}
