import { adminOnly, roles, type Role } from '@laeretid/domain';
import { usePathname, type Href } from 'expo-router';
import type { ComponentType } from 'react';
import type { GlyphName } from '@/components/ui';
import type { TextKey } from '@/i18n';
import { useMe } from '@/services/api';
import { MessagesBadge, NoticesBadge, UnreadBadge } from './UnreadBadges';

export type Destination = {
  href: Href & string;
  icon: GlyphName;
  label: TextKey;
  roles: readonly Role[];
  /** A shorter label for the tab bar, which has room for about eleven letters. */
  tabLabel?: TextKey;
  /** Renders a `CountBadge`. */
  Badge?: ComponentType;
};

/** The sidebar, the tab bar and the More page, in order of importance. */
const destinations: readonly Destination[] = [
  { href: '/', icon: 'home', label: 'shell.home', roles },
  { href: '/apprentices', icon: 'apprentice', label: 'shell.apprentices', roles: ['admin', 'company_contact'] },
  { href: '/contracts', icon: 'contract', label: 'shell.contracts', tabLabel: 'shell.contractsTab', roles: adminOnly },
  { href: '/evaluations', icon: 'evaluation', label: 'shell.evaluations', tabLabel: 'shell.evaluationsTab', roles },
  { href: '/follow-up', icon: 'followUp', label: 'shell.followUp', roles: ['admin', 'apprentice'] },
  { href: '/grants', icon: 'grant', label: 'shell.grants', roles: adminOnly },
  { href: '/companies', icon: 'company', label: 'shell.companies', roles: adminOnly },
  { href: '/messages', icon: 'message', label: 'shell.messages', roles, Badge: MessagesBadge },
  { href: '/follow-up', icon: 'followUp', label: 'shell.followUp', roles: ['company_contact'] },
  { href: '/notices', icon: 'notice', label: 'shell.notices', roles, Badge: NoticesBadge },
  { href: '/people', icon: 'people', label: 'shell.people', roles: adminOnly },
  { href: '/deletion-requests', icon: 'privacy', label: 'shell.deletionRequests', roles: adminOnly },
  { href: '/settings', icon: 'settings', label: 'shell.settings', roles: adminOnly },
  { href: '/profile', icon: 'person', label: 'shell.profile', roles },
];

const more: Destination = { href: '/more', icon: 'more', label: 'shell.more', roles };
const MAX_TABS = 5;

export function useDestinations() {
  const { role } = useMe();
  // The import has no entry of its own.
  const pathname = usePathname().replace(/^\/import\b/, '/apprentices');
  const all = destinations.filter((destination) => destination.roles.includes(role));
  const overflow = all.length > MAX_TABS ? all.slice(MAX_TABS - 1) : [];
  const MoreBadge = overflow.some(({ Badge }) => Badge === MessagesBadge) ? UnreadBadge : NoticesBadge;
  const tabs = overflow.length > 0 ? [...all.slice(0, MAX_TABS - 1), { ...more, Badge: MoreBadge }] : all;

  const [current] = [...all, more]
    .filter(({ href }) => pathname === href || pathname.startsWith(`${href}/`))
    .sort((a, b) => b.href.length - a.href.length);

  return { all, tabs, overflow, current, currentTab: current && overflow.includes(current) ? more : current };
}
