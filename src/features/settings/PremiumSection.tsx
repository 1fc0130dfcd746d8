import Crown from 'lucide-react-native/icons/crown';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAccount, useServices, useShowToast } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { useSignIn } from '../auth/useSignIn';
import { useIsPremium, usePremiumGate } from '../billing/usePremiumGate';
import { OfflineModeRow } from '../offline/OfflineModeRow';

export function PremiumSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.sections.premium')}>
      <ListCard>
        <PlanRow />
        <OfflineModeRow />
        <WebAccessRow />
      </ListCard>
    </Section>
  );
}

function PlanRow(): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const { plan, state, expiresAt } = useStore(useRuntime().entitlementStore).entitlement;

  function describePeriod(): string | undefined {
    if (expiresAt === null) return isPremium ? t('settings.plan.neverExpires') : undefined;
    const date = formatShortDate(expiresAt);
    if (!isPremium) return t('settings.plan.ended', { date });
    if (state === 'grace') return t('settings.plan.grace', { date });
    return t(state === 'trial' ? 'settings.plan.trialEnds' : 'settings.plan.renews', { date });
  }

  return (
    <ListRow
      icon={Crown}
      label={t(`settings.plan.${isPremium ? plan : 'none'}`)}
      description={describePeriod()}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

function WebAccessRow(): ReactElement {
  const { t } = useTranslation();
  const { apiUrl, clipboard } = useServices();
  const { isLocked, runIfUnlocked } = usePremiumGate('web');
  const account = useAccount();
  const signIn = useSignIn();
  const showToast = useShowToast();
  const address = `${apiUrl}/web`;

  function copyAddress(): void {
    clipboard.copyText(address);
    showToast({ message: t('settings.web.copied') });
  }

  const action = account
    ? { label: t('settings.web.copy'), run: copyAddress }
    : { label: t('settings.web.signInFirst'), run: signIn.run };
  return (
    <ListRow
      icon={Globe}
      label={t('settings.web.label')}
      description={isLocked ? undefined : address.replace(/^https?:\/\//, '')}
      value={isLocked ? undefined : action.label}
      isLocked={isLocked}
      onPress={() => runIfUnlocked(action.run)}
    />
  );
}
