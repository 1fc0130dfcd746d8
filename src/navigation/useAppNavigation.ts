import {
  type NavigationProp,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import { useCallback } from 'react';

import type { DetailRoutes, RootRoutes, TabRoutes } from './routes';

/** An action bubbles up from the current stack, so one object reaches detail and root routes. */
export function useAppNavigation(): NavigationProp<RootRoutes & DetailRoutes> {
  return useNavigation<NavigationProp<RootRoutes & DetailRoutes>>();
}

/** Returns a function that closes whatever is over the tabs and shows a tab's screen. */
export function useOpenTab(): (target: NavigatorScreenParams<TabRoutes>) => void {
  const navigation = useAppNavigation();
  return useCallback((target) => navigation.navigate('Tabs', target, { pop: true }), [navigation]);
}

/** Targets for useOpenTab. All but `item` show the first screen of a tab. */
export const tabTargets = {
  scan: (): NavigatorScreenParams<TabRoutes> => ({
    screen: 'ScanTab',
    params: { screen: 'Scan', pop: true },
  }),
  search: (barcode?: string): NavigatorScreenParams<TabRoutes> => ({
    screen: 'SearchTab',
    params: { screen: 'Search', params: { barcode }, pop: true },
  }),
  collection: (): NavigatorScreenParams<TabRoutes> => ({
    screen: 'CollectionTab',
    params: { screen: 'Collection', pop: true },
  }),
  item: (itemId: string): NavigatorScreenParams<TabRoutes> => ({
    screen: 'CollectionTab',
    params: { screen: 'EditionDetail', params: { itemId }, initial: false },
  }),
  findInCollection: (): NavigatorScreenParams<TabRoutes> => ({
    screen: 'CollectionTab',
    params: { screen: 'Collection', params: { findRequestedAt: Date.now() }, pop: true },
  }),
};
