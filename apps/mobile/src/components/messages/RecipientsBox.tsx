import { participantsProblem, roleWords, type Person } from '@laeretid/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  CheckBox,
  Dialog,
  Inline,
  Labelled,
  PagedRows,
  SearchBox,
  type InputProps,
} from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { useRecipients } from '@/services/messages';
import { space } from '@/theme';

type Props = { chosen: readonly Person[]; onChange: (chosen: Person[]) => void };

const without = (people: readonly Person[], person: Person) => people.filter(({ id }) => id !== person.id);

function Picker({ chosen, onChange, onClose }: Props & { onClose: () => void }) {
  const { t, say } = useWords();
  const me = useMe();
  const [q, setQ] = useState('');
  const recipients = useRecipients(q);
  return (
    <Dialog
      tall
      title={t('messages.choose')}
      onClose={onClose}
      actions={<ActionButton label={t('common.done')} onPress={onClose} />}
    >
      <SearchBox label={t('common.search')} value={q} onChange={setQ} />
      <PagedRows
        bare
        list={recipients}
        empty={{ icon: 'search', title: t('common.noMatches.title') }}
        renderRow={(person) => {
          const others = without(chosen, person);
          return (
            <View style={styles.choice}>
              <CheckBox
                label={`${person.name} (${person.companyName ?? say(roleWords[person.role]).toLowerCase()})`}
                value={others.length < chosen.length}
                disabled={participantsProblem([me, ...others, person]) !== null}
                onChange={(on) => onChange(on ? [...others, person] : others)}
              />
            </View>
          );
        }}
      />
    </Dialog>
  );
}

/** Offers only those whom the rules allow beside the people already chosen. */
export function RecipientsBox({
  chosen,
  onChange,
  error,
  focusRef,
}: Props & Pick<InputProps<unknown>, 'error' | 'focusRef'>) {
  const { t } = useWords();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Labelled label={t('messages.to')} error={error}>
        {() => (
          <Inline>
            {chosen.map((person) => (
              <ActionButton
                key={person.id}
                compact
                variant="outlined"
                icon="close"
                label={person.name}
                spokenLabel={t('messages.remove', { name: person.name })}
                onPress={() => onChange(without(chosen, person))}
              />
            ))}
            <ActionButton
              ref={focusRef}
              compact
              variant={chosen.length > 0 ? 'text' : 'outlined'}
              icon="invite"
              label={t('messages.choose')}
              onPress={() => setPicking(true)}
            />
          </Inline>
        )}
      </Labelled>
      {picking && <Picker chosen={chosen} onChange={onChange} onClose={() => setPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ choice: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
