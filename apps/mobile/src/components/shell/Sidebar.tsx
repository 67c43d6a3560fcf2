import { roleWords } from '@laeretid/domain';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Glyph, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { corners, measures, palette, space } from '@/theme';
import { Brand } from './Brand';
import { DestinationLink, type DestinationProps } from './DestinationLink';
import { useDestinations } from './destinations';

function SidebarLink({ destination, here }: DestinationProps) {
  const { t } = useWords();
  const { icon, label, Badge } = destination;
  const ink = here ? palette.onAccent : palette.onSidebar;
  return (
    <DestinationLink
      destination={destination}
      here={here}
      style={[styles.link, here && styles.here]}
      activeStyle={!here && styles.active}
    >
      <Glyph name={icon} color={ink} />
      <Txt variant="strong" color={ink} style={[styles.label, !here && styles.regular]}>
        {t(label)}
      </Txt>
      {Badge && <Badge />}
    </DestinationLink>
  );
}

export function Sidebar() {
  const { t, say } = useWords();
  const me = useMe();
  const { all, current } = useDestinations();

  return (
    <View role="navigation" aria-label={t('shell.navigation')} style={styles.sidebar}>
      <View style={styles.brand}>
        <Brand color={palette.onAccent} />
      </View>
      <ScrollView contentContainerStyle={styles.links}>
        {all.map((destination) => (
          <SidebarLink key={destination.href} destination={destination} here={destination === current} />
        ))}
      </ScrollView>
      <View style={styles.person}>
        <Txt variant="label" color={palette.onAccent} numberOfLines={1}>
          {me.name}
        </Txt>
        <Txt variant="supporting" color={palette.onSidebar}>
          {say(roleWords[me.role])}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: measures.sidebar, backgroundColor: palette.sidebar },
  brand: { padding: space.xl, paddingBottom: space.md },
  links: { gap: 2, padding: space.md },
  link: {
    minHeight: measures.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: corners.control,
    outlineColor: palette.page,
  },
  here: { backgroundColor: palette.accent },
  active: { backgroundColor: palette.sidebarRaised },
  label: { flex: 1 },
  regular: { fontWeight: '500' },
  person: {
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderColor: palette.sidebarRaised,
  },
});
