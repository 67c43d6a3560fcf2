import { formatTimestamp, type Invite } from '@laeretid/domain';
import { Platform, StyleSheet, View } from 'react-native';
import { ActionButton, ButtonGroup, Callout, Pile, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { shareLink } from '@/services/device';
import { corners, palette, space } from '@/theme';

/** A link that the server shows only once. An invite also has a code that can be typed. */
export function OneTimeLink({ url, expiresAt, code }: { url: string; expiresAt: string; code?: string }) {
  const { t } = useWords();
  const onWeb = Platform.OS === 'web';
  return (
    <Pile gap="md">
      <View style={styles.slip}>
        <Txt selectable color={palette.title}>
          {url}
        </Txt>
        {!!code && (
          <View>
            <Txt variant="supporting">{t('accounts.invite.code')}</Txt>
            <Txt selectable variant="section">
              {code}
            </Txt>
          </View>
        )}
      </View>
      <Txt variant="supporting">{t('people.link.expires', { time: formatTimestamp(expiresAt) })}</Txt>
      <ButtonGroup>
        <ActionButton
          variant="outlined"
          icon={onWeb ? 'copy' : 'share'}
          label={t(onWeb ? 'people.link.copy' : 'people.link.share')}
          onPress={() => shareLink(url)}
        />
      </ButtonGroup>
    </Pile>
  );
}

export type Invited = { name: string; email: string | null; invite: Invite };

export function InviteHandOver({ invited: { name, email, invite } }: { invited: Invited }) {
  const { t } = useWords();
  return (
    <>
      {invite.mailed ? (
        <Callout tone="good" icon="mail" message={t('people.invite.mailed', { email: email ?? '' })} />
      ) : (
        <Callout tone="attention" icon="link" message={t('people.invite.handOver', { name })} />
      )}
      <OneTimeLink {...invite} />
    </>
  );
}

const styles = StyleSheet.create({
  slip: {
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.fieldBorder,
    borderRadius: corners.control,
    backgroundColor: palette.quiet,
  },
});
