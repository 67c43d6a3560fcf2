import { accountRoutes } from './accounts/routes';
import { companyRoutes } from './companies/routes';
import { contractRoutes } from './contracts/routes';
import { deletionRoutes } from './deletion/routes';
import { evaluationRoutes } from './evaluations/routes';
import { fileRoutes } from './files/routes';
import { followUpRoutes } from './follow-up/routes';
import { grantRoutes } from './grants/routes';
import { historyRoutes } from './history/routes';
import { homeRoutes } from './home/routes';
import { importRoutes } from './imports/routes';
import { messageRoutes } from './messages/routes';
import { noticeRoutes } from './notices/routes';
import { officeRoutes } from './offices/routes';
import { personRoutes } from './people/routes';
import type { Route } from './core/route';

export const routes: Route[] = [
  ...accountRoutes,
  ...officeRoutes,
  ...companyRoutes,
  ...personRoutes,
  ...contractRoutes,
  ...evaluationRoutes,
  ...historyRoutes,
  ...noticeRoutes,
  ...fileRoutes,
  ...homeRoutes,
  ...grantRoutes,
  ...followUpRoutes,
  ...messageRoutes,
  ...deletionRoutes,
  ...importRoutes,
];
