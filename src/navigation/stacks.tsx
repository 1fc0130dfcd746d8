import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '../screens/AboutScreen';
import { CollectionScreen } from '../screens/CollectionScreen';
import { EditionDetailScreen } from '../screens/EditionDetailScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StatsScreen } from '../screens/StatsScreen';
import { SyncScreen } from '../screens/SyncScreen';
import { TitleDetailScreen } from '../screens/TitleDetailScreen';
import type {
  CollectionRoutes,
  ScanRoutes,
  SearchRoutes,
  SettingsRoutes,
  StatsRoutes,
} from './routes';

const Collection = createNativeStackNavigator<CollectionRoutes>();
const Search = createNativeStackNavigator<SearchRoutes>();
const Scan = createNativeStackNavigator<ScanRoutes>();
const Stats = createNativeStackNavigator<StatsRoutes>();
const Settings = createNativeStackNavigator<SettingsRoutes>();

const SCREEN_OPTIONS = { headerShown: false };

export function CollectionStack(): ReactElement {
  return (
    <Collection.Navigator screenOptions={SCREEN_OPTIONS}>
      <Collection.Screen name="Collection" component={CollectionScreen} />
      <Collection.Screen name="EditionDetail" component={EditionDetailScreen} />
      <Collection.Screen name="TitleDetail" component={TitleDetailScreen} />
    </Collection.Navigator>
  );
}

export function SearchStack(): ReactElement {
  return (
    <Search.Navigator screenOptions={SCREEN_OPTIONS}>
      <Search.Screen name="Search" component={SearchScreen} />
      <Search.Screen name="TitleDetail" component={TitleDetailScreen} />
      <Search.Screen name="EditionDetail" component={EditionDetailScreen} />
    </Search.Navigator>
  );
}

export function ScanStack(): ReactElement {
  return (
    <Scan.Navigator screenOptions={SCREEN_OPTIONS}>
      <Scan.Screen name="Scan" component={ScanScreen} options={{ statusBarStyle: 'light' }} />
      <Scan.Screen name="EditionDetail" component={EditionDetailScreen} />
      <Scan.Screen name="TitleDetail" component={TitleDetailScreen} />
    </Scan.Navigator>
  );
}

export function StatsStack(): ReactElement {
  return (
    <Stats.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stats.Screen name="Stats" component={StatsScreen} />
    </Stats.Navigator>
  );
}

export function SettingsStack(): ReactElement {
  return (
    <Settings.Navigator screenOptions={SCREEN_OPTIONS}>
      <Settings.Screen name="Settings" component={SettingsScreen} />
      <Settings.Screen name="Sync" component={SyncScreen} />
      <Settings.Screen name="Export" component={ExportScreen} />
      <Settings.Screen name="About" component={AboutScreen} />
      <Settings.Screen name="EditionDetail" component={EditionDetailScreen} />
      <Settings.Screen name="TitleDetail" component={TitleDetailScreen} />
    </Settings.Navigator>
  );
}
