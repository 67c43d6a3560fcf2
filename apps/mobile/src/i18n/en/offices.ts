import type { Catalogue } from '../catalogue';

export const offices = {
  'offices.trade': 'Trade',
  'offices.mail.on': 'E-mail is set up. Invites, notices and links for new passwords go by e-mail.',
  'offices.mail.off':
    'E-mail is not set up, so you hand over invite links yourself. Whoever runs the server can turn it on.',
  'offices.trades': 'Trades',
  'offices.trades.starter': 'Always on offer: {trades}',
  'offices.trades.own': 'The office’s own trades',
  'offices.trades.help': 'One on each line. Removing one changes no contract.',
  'offices.routines': 'Routines',
  'offices.followUp': 'Follow-up interval in days',
  'offices.followUp.help': 'Follow-up flags an apprentice after this long without contact.',
  'offices.retention': 'Years to keep records',
  'offices.retention.help': 'Counted from the end of the year of a contract’s last day or last payment.',
} satisfies Catalogue<'offices'>;
