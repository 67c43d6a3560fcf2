import { areaWords, type Area, type Level, type SelfAssessment } from '@laeretid/domain';
import { memo, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { ChoiceBox, Panel, TextBox, useReveal, type Focusable } from '@/components/ui';
import { useWords } from '@/i18n';
import { OwnView } from './AssessmentFacts';
import type { Draft } from './useDraft';
import { commentLabel, inWords, levelOptions, longText } from './wording';

type Props = {
  area: Area;
  level: Level | undefined;
  comment: string;
  previousLevel: Level | undefined;
  self: SelfAssessment | undefined;
  flagsMissing: boolean;
  /** Each new value above 0 brings the panel into sight. */
  summons: number;
  edit: Draft['edit'];
};

/** One area of the form. Its props are plain values, so typing in one area redraws no other. */
export const AreaPanel = memo(function AreaPanel(props: Props) {
  const { area, level, comment, previousLevel, self, flagsMissing, summons, edit } = props;
  const words = useWords();
  const { t, say, explain } = words;
  const frame = useRef<View>(null);
  const firstLevel = useRef<Focusable>(null);
  const reveal = useReveal();

  const show = useEffectEvent(() => {
    firstLevel.current?.focus();
    reveal(frame.current);
  });
  useEffect(() => {
    if (summons > 0) show();
  }, [summons]);

  return (
    <View ref={frame} collapsable={false}>
      <Panel
        title={say(areaWords[area])}
        subtitle={previousLevel && t('evaluations.previous', { value: inWords(previousLevel, say) })}
      >
        <OwnView area={area} self={self} />
        <ChoiceBox
          hideLabel
          layout="segments"
          label={say(areaWords[area])}
          error={flagsMissing && !level ? explain({ code: 'level_missing' }) : undefined}
          focusRef={(control) => void (firstLevel.current = control)}
          options={levelOptions(say)}
          value={level}
          onChange={(chosen) => edit(({ ratings }) => ({ ratings: { ...ratings, [area]: chosen } }))}
        />
        <TextBox
          {...longText}
          optional
          label={commentLabel(area, words)}
          value={comment}
          onChange={(text) => edit(({ comments }) => ({ comments: { ...comments, [area]: text } }))}
        />
      </Panel>
    </View>
  );
});
