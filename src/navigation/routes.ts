import type { NavigatorScreenParams } from '@react-navigation/native';

import type { PremiumFeature } from '../services/adSlot';

/** Pushed on the stack of the tab that opens them. */
export type DetailRoutes = {
  EditionDetail: { itemId: string };
  /** `barcode` is a scanned code that the catalog lacks, carried along to Manual Entry. */
  TitleDetail: { titleId: string; barcode?: string };
};

export type CollectionRoutes = DetailRoutes & {
  /** A new `findRequestedAt` opens "Find on my shelf" and focuses its field. */
  Collection: { findRequestedAt?: number } | undefined;
};

export type SearchRoutes = DetailRoutes & {
  Search: { barcode?: string; text?: string } | undefined;
};

export type ScanRoutes = DetailRoutes & {
  Scan: undefined;
};

export type StatsRoutes = {
  Stats: undefined;
};

export type SettingsRoutes = DetailRoutes & {
  Settings: undefined;
  Sync: undefined;
  About: undefined;
  Export: undefined;
};

export type TabRoutes = {
  CollectionTab: NavigatorScreenParams<CollectionRoutes> | undefined;
  SearchTab: NavigatorScreenParams<SearchRoutes> | undefined;
  ScanTab: NavigatorScreenParams<ScanRoutes> | undefined;
  StatsTab: NavigatorScreenParams<StatsRoutes> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsRoutes> | undefined;
};

/** Shown over the tabs. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Paywall: { feature?: PremiumFeature } | undefined;
  Import: undefined;
  ManualEntry:
    | {
        barcode?: string;
        title?: string;
        titleId?: string;
        /** Set by Scan, with the reason why the disc has no catalog edition. */
        scanOutcome?: 'unknown' | 'unreachable' | 'unreadable';
      }
    | undefined;
};
