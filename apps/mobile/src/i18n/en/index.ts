import { accounts } from './accounts';
import { common } from './common';
import { companies } from './companies';
import { contracts } from './contracts';
import { deletion } from './deletion';
import { evaluations } from './evaluations';
import { files } from './files';
import { followUp } from './follow-up';
import { grants } from './grants';
import { history } from './history';
import { home } from './home';
import { imports } from './imports';
import { messages } from './messages';
import { notices } from './notices';
import { offices } from './offices';
import { offline } from './offline';
import { people } from './people';
import { shell } from './shell';

export const en = {
  ...common,
  ...shell,
  ...accounts,
  ...home,
  ...companies,
  ...people,
  ...offices,
  ...contracts,
  ...evaluations,
  ...history,
  ...notices,
  ...files,
  ...grants,
  ...followUp,
  ...offline,
  ...deletion,
  ...messages,
  ...imports,
};
