import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Paywall } from '../features/billing/Paywall';
import type { RootRoutes } from '../navigation/routes';

export function PaywallScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'Paywall'>): ReactElement {
  return <Paywall feature={route.params?.feature} onClose={navigation.goBack} />;
}
