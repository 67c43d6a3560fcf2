import type { ImportFinding } from '@laeretid/domain';
import { useState } from 'react';
import { ActionButton, Panel, Pile, Txt } from '@/components/ui';
import { useWords } from '@/i18n';

const FIRST_SHOWN = 10;
const MORE_SHOWN = 200;

type Props = { title: string; help: string; findings: readonly ImportFinding[] };

export function FindingsPanel({ title, help, findings }: Props) {
  const { t, explain } = useWords();
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <Panel variant="caution" title={title} subtitle={help}>
      {findings.slice(0, shown).map((finding, index) => (
        <Pile key={index} gap="xs">
          <Txt variant="strong">
            {[t('imports.row', { row: finding.row }), finding.column].filter(Boolean).join(', ')}
            {finding.value && `: ${finding.value}`}
          </Txt>
          <Txt>{explain(finding)}</Txt>
        </Pile>
      ))}
      {findings.length > shown && (
        <ActionButton variant="text" label={t('common.showMore')} onPress={() => setShown(shown + MORE_SHOWN)} />
      )}
    </Panel>
  );
}
