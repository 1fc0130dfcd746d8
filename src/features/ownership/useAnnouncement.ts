import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Edition } from '../../api/types';
import type { HapticPattern } from '../../services/device';
import { useServices } from '../../state/hooks';
import { describeItem, getOwnershipTitle } from './describeOwnership';
import type { Ownership } from './getOwnershipStatus';
import { STATUS_SIGNALS } from './statusSignals';

/** Speaks each new `message` and plays its haptic, for a user who is not looking at the screen. */
export function useAnnouncement(message: string | null, haptic: HapticPattern): void {
  const { haptics } = useServices();
  const playHaptic = useEffectEvent(() => haptics.play(haptic));
  useEffect(() => {
    if (message === null) return;
    playHaptic();
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

export function useOwnershipAnnouncement(edition: Edition, ownership: Ownership | undefined): void {
  const { t } = useTranslation();
  const item = ownership?.items[0];
  const subject = item ? describeItem(t, item) : edition.title;
  useAnnouncement(
    ownership ? `${getOwnershipTitle(t, ownership, edition)}. ${subject}` : null,
    STATUS_SIGNALS[ownership?.status ?? 'not_owned'].haptic,
  );
}
