export { queryClient, refreshScreen, send } from './cache';
export { call, downloadFile, request, requestEndpoint, saveFile, SLOW_CALL_MS } from './call';
export { isOnline, onConnectionChange, recheckConnection, useConnectionWatch, useIsOnline } from './connection';
export { ApiFailure, describeFailure, reportFailure } from './failure';
export {
  listAhead,
  listSource,
  readAhead,
  readKey,
  usePagedList,
  useRead,
  type ListSource,
  type Loadable,
  type PagedList,
} from './reading';
export { endSession, onErasure, useErasures, useMe, useSession, type SessionEnd } from './session';
