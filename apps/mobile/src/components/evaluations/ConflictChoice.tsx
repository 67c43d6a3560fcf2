import { areaWords, differingFields, fieldValue, splitField, type ContentField } from '@laeretid/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { ActionButton, Callout, ChoiceBox, Panel, useReveal } from '@/components/ui';
import { useWords } from '@/i18n';
import type { Draft } from './useDraft';
import { commentLabel, inWords } from './wording';

export function ConflictChoice({ draft: { content, stored, settle } }: { draft: Draft }) {
  const words = useWords();
  const { t, say, explain } = words;
  const [picked, setPicked] = useState<Partial<Record<ContentField, 'mine' | 'theirs'>>>({});
  const fields = differingFields(content, stored);
  // An empty field of mine must not wipe what someone else wrote unless I say so.
  const sideOf = (field: ContentField) => picked[field] ?? (fieldValue(content, field) === '' ? 'theirs' : 'mine');

  const frame = useRef<View>(null);
  const reveal = useReveal();
  const showTop = useEffectEvent(() => reveal(frame.current));
  useEffect(() => showTop(), []);

  const nameOf = (field: ContentField) => {
    const [part, area] = splitField(field);
    if (!area) return t(`evaluations.${part}`);
    return part === 'ratings' ? say(areaWords[area]) : commentLabel(area, words);
  };

  return (
    <View ref={frame} collapsable={false}>
      <Panel>
        <Callout tone="wrong" title={explain({ code: 'stale' })} message={t('evaluations.conflictHelp')} />
        {fields.map((field) => (
          <ChoiceBox
            key={field}
            label={nameOf(field)}
            value={sideOf(field)}
            onChange={(side) => setPicked({ ...picked, [field]: side })}
            options={(['mine', 'theirs'] as const).map((side) => ({
              value: side,
              label: t(`evaluations.${side}`),
              hint: inWords(fieldValue(side === 'mine' ? content : stored, field), say),
            }))}
          />
        ))}
        <ActionButton
          label={t('evaluations.useChoices')}
          onPress={() => settle(fields.filter((field) => sideOf(field) === 'theirs'))}
        />
      </Panel>
    </View>
  );
}
