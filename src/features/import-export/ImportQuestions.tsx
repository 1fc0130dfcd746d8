import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { type Option, OptionList } from '../../components/OptionList';
import { ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { FORMATS } from '../../lib/domain';
import { ActionFooter } from './ActionFooter';
import { type FileQuestions, formatDateReadings } from './fileQuestions';
import type { ImportAnswers } from './requestPreview';

const DATE_ORDERS = ['day_first', 'month_first'] as const;

interface ImportQuestionsProps {
  questions: FileQuestions;
  onAnswer: (answers: ImportAnswers) => void;
  onPickFile: () => void;
}

export function ImportQuestions({
  questions: { missingColumns, formatlessRowCount, ambiguousDate },
  onAnswer,
  onPickFile,
}: ImportQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  // Null is unanswered, and undefined is the answer "leave them out".
  const [fallbackFormat, setFallbackFormat] = useState<ImportAnswers['fallbackFormat'] | null>(
    null,
  );
  const [dateOrder, setDateOrder] = useState<ImportAnswers['dateOrder'] | null>(null);
  const unansweredCount =
    Number(formatlessRowCount > 0 && fallbackFormat === null) +
    Number(ambiguousDate !== null && dateOrder === null);

  return (
    <>
      <ScreenScrollView>
        {missingColumns !== null && (
          <View style={styles.group}>
            <Banner
              tone="warning"
              icon={Lightbulb}
              title={t(`importFile.questions.missingColumns.${missingColumns}`)}
              message={t('importFile.questions.advice')}
            />
            <Button
              label={t('importFile.pickAnother')}
              variant="secondary"
              size="compact"
              onPress={onPickFile}
            />
          </View>
        )}
        {formatlessRowCount > 0 && (
          <Question
            title={t('importFile.questions.format', { count: formatlessRowCount })}
            options={[
              ...FORMATS.map((value) => ({ value, label: t(`common.formats.${value}`) })),
              { value: undefined, label: t('importFile.questions.noFormat') },
            ]}
            value={fallbackFormat}
            onChange={setFallbackFormat}
          />
        )}
        {ambiguousDate !== null && (
          <Question
            title={t('importFile.questions.date', { date: ambiguousDate })}
            options={[
              ...DATE_ORDERS.map((value) => ({
                value,
                label: formatDateReadings(ambiguousDate, locale)[value],
                detail: t(`importFile.questions.${value}`),
              })),
              { value: undefined, label: t('importFile.questions.noDate') },
            ]}
            value={dateOrder}
            onChange={setDateOrder}
          />
        )}
      </ScreenScrollView>
      <ActionFooter>
        {unansweredCount > 0 && (
          <Text variant="small" color="textSecondary" align="center">
            {t('importFile.questions.unanswered', { count: unansweredCount })}
          </Text>
        )}
        <Button
          label={t('importFile.questions.continue')}
          isDisabled={unansweredCount > 0}
          onPress={() =>
            onAnswer({
              fallbackFormat: fallbackFormat ?? undefined,
              dateOrder: dateOrder ?? undefined,
            })
          }
        />
      </ActionFooter>
    </>
  );
}

interface QuestionProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function Question<Value>({ title, ...listProps }: QuestionProps<Value>): ReactElement {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <OptionList label={title} {...listProps} />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 10 } });
