import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Edition } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { OwnedItem } from '../../database/collectionItem';
import { useFormatters } from '../../i18n/useFormatters';
import { describeItem, describeParts, getOwnershipTitle } from './describeOwnership';
import type { Ownership } from './getOwnershipStatus';
import { STATUS_SIGNALS } from './statusSignals';

const MAX_LINK_COUNT = 3;

interface OwnershipBannerProps {
  ownership: Ownership;
  edition: Edition;
  onViewItem: (item: OwnedItem) => void;
}

/** The answer of the owned check, with a link to each item behind it. */
export function OwnershipBanner({
  ownership,
  edition,
  onViewItem,
}: OwnershipBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { status, items, possibleItems, ownedParts } = ownership;
  const { tone, icon } = STATUS_SIGNALS[status];
  const links = [
    ...items.map((item) => ({
      item,
      label:
        status === 'same_edition'
          ? t('ownership.ownedSince', { quantity: item.quantity, date: formatDate(item.addedAt) })
          : describeItem(t, item),
    })),
    ...possibleItems.map((item) => ({
      item,
      label: t('ownership.possibly', { item: describeItem(t, item) }),
    })),
  ];
  // The links already name the owned films, unless one of them is a box set or is left out.
  const namesParts =
    status === 'partially_owned' &&
    (ownedParts.length !== items.length || items.length > MAX_LINK_COUNT);
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={getOwnershipTitle(t, ownership, edition)}
      message={namesParts ? describeParts(t, ownedParts) : undefined}
    >
      {links.length > 0 && (
        <View style={styles.links}>
          {links.slice(0, MAX_LINK_COUNT).map(({ item, label }) => (
            <Touchable
              key={item.id}
              role="link"
              onPress={() => onViewItem(item)}
              style={styles.link}
            >
              <Text variant="small">
                {`${label}\u00a0·\u00a0`}
                <Text variant="small" style={styles.underline}>
                  {t('common.view')}
                </Text>
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      {links.length > MAX_LINK_COUNT && (
        <Text variant="small" style={styles.remainder}>
          {t('ownership.moreItems', { count: links.length - MAX_LINK_COUNT })}
        </Text>
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  // The padding makes each link 44 points tall, and the margin keeps the banner compact.
  links: { marginVertical: -12 },
  link: { paddingVertical: 13 },
  underline: { textDecorationLine: 'underline' },
  remainder: { marginTop: 12 },
});
