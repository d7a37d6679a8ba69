import { selectCompany, selectIsOwner } from '../domain/records/selectors';
import { useStableSelector } from '../hooks/useRecords';
import MainTabs from './MainTabs';
import RouteStack from './RouteStack';
import * as account from './routes/accountRoutes';
import * as calendar from './routes/calendarRoutes';
import * as community from './routes/communityRoutes';
import * as completion from './routes/completionRoutes';
import * as overview from './routes/overviewRoutes';
import * as planning from './routes/planningRoutes';
import * as project from './routes/projectRoutes';
import * as quote from './routes/quoteRoutes';
import { syncRoutes } from './routes/syncRoutes';
import * as team from './routes/teamRoutes';

const FEATURES = [
  account,
  calendar,
  community,
  completion,
  overview,
  planning,
  project,
  quote,
  team,
];

const MEMBER_ROUTES = Object.assign(
  { Tabs: MainTabs },
  syncRoutes,
  ...FEATURES.map((feature) => feature.memberRoutes),
);

const ROUTES_BY_ROLE = {
  none: { ...account.onboardingRoutes, ...syncRoutes },
  collaborator: MEMBER_ROUTES,
  owner: Object.assign({}, MEMBER_ROUTES, ...FEATURES.map((feature) => feature.ownerRoutes)),
};

function selectRole(state) {
  if (!selectCompany(state)) return 'none';
  return selectIsOwner(state) ? 'owner' : 'collaborator';
}

export default function SignedInStack() {
  const role = useStableSelector(selectRole);
  return <RouteStack routes={ROUTES_BY_ROLE[role]} />;
}
