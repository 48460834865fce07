export { type QueryState, QueryView } from './QueryView';
export { Screen } from './Screen';
export { TopBarEndContext } from './TopBar';
export { useGoBack } from './useGoBack';
export { usePullToRefresh } from './usePullToRefresh';
