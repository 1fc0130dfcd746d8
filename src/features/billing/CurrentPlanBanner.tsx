import Crown from 'lucide-react-native/icons/crown';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useFormatters } from '../../i18n/useFormatters';
import type { Entitlement } from '../../services/billing';

const TONES = {
  trial: 'success',
  active: 'success',
  lifetime: 'success',
  grace: 'warning',
  expired: 'neutral',
} as const;

export function CurrentPlanBanner({
  entitlement,
}: {
  entitlement: Entitlement;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { plan, state, expiresAt } = entitlement;
  if (plan === 'none') return null;
  return (
    <Banner
      tone={TONES[state]}
      icon={state === 'grace' ? CreditCard : Crown}
      title={t(`paywall.states.${state}.title`, { plan: t(`paywall.plans.${plan}.name`) })}
      message={t(`paywall.states.${state}.message`, {
        date: expiresAt === null ? '' : formatDate(expiresAt),
      })}
    />
  );
}
