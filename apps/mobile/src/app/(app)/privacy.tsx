import { dataFates, dataKinds, dataKindsWith, rightToComplain } from '@laeretid/domain';
import { KindList } from '@/components/deletion/KindList';
import { PageFrame, Panel, Pile, QueryGate, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { useOffice } from '@/services/offices';

const groups = [
  ['erased', 'erased'],
  ['erased_for_apprentice', 'erased'],
  ['replaced', 'replaced'],
  ['kept', 'kept'],
  ['expires', 'other'],
] as const;

export default function PrivacyScreen() {
  const { t, say } = useWords();
  const office = useOffice();
  return (
    <PageFrame width="form" title={t('deletion.privacy.title')} back="/profile">
      <Panel title={t('deletion.privacy.who')}>
        <QueryGate query={office}>
          {({ name, retentionYears }) => (
            <>
              <Txt>{t('deletion.privacy.controller', { office: name })}</Txt>
              <Txt>{t('deletion.keptWithContracts', { count: retentionYears })}</Txt>
            </>
          )}
        </QueryGate>
      </Panel>
      <Panel title={t('deletion.privacy.rights')}>
        <Txt>{t('deletion.privacy.rightsText')}</Txt>
        <Txt>{say(rightToComplain)}</Txt>
      </Panel>
      <Panel title={t('deletion.privacy.stored')} subtitle={t('deletion.privacy.storedHelp')}>
        <Pile gap="xl">
          {groups.map(([fate, look]) => (
            <KindList
              key={fate}
              look={look}
              title={say(dataFates[fate])}
              items={dataKindsWith(fate).map((kind) => ({
                kind,
                remark: dataKinds[kind].exported ? undefined : t('deletion.privacy.notExported'),
              }))}
              note={fate === 'replaced' && t('deletion.ask.replaced')}
            />
          ))}
        </Pile>
      </Panel>
    </PageFrame>
  );
}
