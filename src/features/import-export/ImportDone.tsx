import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { OwnedItem } from '../../database/collectionItem';
import { tabTargets, useOpenTab } from '../../navigation/useAppNavigation';
import { useAnnouncement } from '../ownership/useAnnouncement';
import { ActionFooter } from './ActionFooter';
import { CoverFan } from './CoverFan';

const COVER_WIDTH = 104;

export function ImportDone({
  items,
  rowCount,
}: {
  items: OwnedItem[];
  rowCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const editions = items.map((item) => item.edition);
  const covers = [
    ...editions.filter((edition) => edition.coverUrl !== null),
    ...editions.filter((edition) => edition.coverUrl === null),
  ];
  const linkedCount = editions.filter((edition) => edition.includedTitles.length > 0).length;
  const facts = [
    { name: 'linked', icon: CircleCheck, count: linkedCount },
    { name: 'unlinked', icon: Unlink, count: items.length - linkedCount },
    { name: 'omitted', icon: FileX, count: rowCount - items.length },
  ] as const;
  const title = t('importFile.done.title', { count: items.length });
  useAnnouncement(title, 'success');

  return (
    <>
      <ScreenScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <CoverFan covers={covers} coverWidth={COVER_WIDTH} />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
        </View>
        <ListCard>
          {facts
            .filter(({ count }) => count > 0)
            .map(({ name, icon, count }) => (
              <ListRow
                key={name}
                icon={icon}
                label={t(`importFile.done.${name}`, { count })}
                description={t(`importFile.done.details.${name}`)}
              />
            ))}
        </ListCard>
      </ScreenScrollView>
      <ActionFooter>
        <Button
          label={t('importFile.done.view')}
          onPress={() => openTab(tabTargets.collection())}
        />
      </ActionFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  hero: { alignItems: 'center', gap: 16 },
});
