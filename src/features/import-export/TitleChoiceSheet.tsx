import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TitleSummary } from '../../api/types';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TitleRow } from '../manual-entry/TitleRow';
import type { DraftRow } from './draftRows';

interface TitleChoiceSheetProps {
  row: DraftRow;
  onChoose: (title: TitleSummary | null) => void;
  onClose: () => void;
}

export function TitleChoiceSheet({ row, onChoose, onClose }: TitleChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const heading = t('importFile.titleChoice.title');
  const chosenId = row.edition?.includedTitles[0]?.titleId;
  return (
    <Sheet
      title={heading}
      onClose={onClose}
      footer={
        <Button
          label={t('importFile.titleChoice.none')}
          variant="secondary"
          onPress={() => onChoose(null)}
        />
      }
    >
      <Text color="textSecondary">
        {t('importFile.titleChoice.message', { line: row.source.line, title: row.source.title })}
      </Text>
      <View role="radiogroup" aria-label={heading}>
        <ListCard>
          {row.candidates.map((title) => {
            const isChosen = title.id === chosenId;
            const icon = (
              <Icon
                glyph={isChosen ? CircleCheck : Circle}
                color={isChosen ? 'accent' : 'textSecondary'}
              />
            );
            return (
              <Touchable
                key={title.id}
                role="radio"
                aria-checked={isChosen}
                onPress={() => onChoose(title)}
              >
                <TitleRow title={title} accessory={icon} />
              </Touchable>
            );
          })}
        </ListCard>
      </View>
    </Sheet>
  );
}
