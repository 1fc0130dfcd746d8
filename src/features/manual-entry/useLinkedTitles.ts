import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TitleSummary } from '../../api/types';
import { getNameKey, parseCaseName } from '../../lib/caseName';
import { describeSeasons } from '../ownership/describeOwnership';
import { usePrefetchTitles } from '../ownership/useTitleCache';
import { type LinkedTitle, type ManualEntryInput, toLinkedTitle } from './manualEntrySchema';

const UPDATE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export interface LinkedTitles {
  linkedTitles: LinkedTitle[];
  linkTitle: (title: TitleSummary) => void;
  unlinkTitle: (titleId: string) => void;
  setSeasons: (titleId: string, seasonNumbers: number[]) => void;
}

/** Edits the form's links. The title field follows them until the user writes a name of their own. */
export function useLinkedTitles(): LinkedTitles {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<ManualEntryInput>();
  const linkedTitles = useWatch<ManualEntryInput, 'linkedTitles'>({ name: 'linkedTitles' });
  usePrefetchTitles({ includedTitles: linkedTitles });

  function getDefaultName(titles: LinkedTitle[]): string {
    const names = titles.map(({ title, seasonNumbers }) =>
      seasonNumbers.length === 0
        ? title
        : t('manualEntry.seasonTitle', { title, seasons: describeSeasons(t, seasonNumbers) }),
    );
    return names.join(' + ');
  }

  function replaceLinks(titles: LinkedTitle[]): void {
    const name = getValues('title');
    const isOwnName =
      linkedTitles.length === 0
        ? parseCaseName(name).isBoxSet
        : getNameKey(name) !== getNameKey(getDefaultName(linkedTitles));
    if (!isOwnName && titles.length > 0) setValue('title', getDefaultName(titles), UPDATE_OPTIONS);
    if (titles[0]?.titleId !== linkedTitles[0]?.titleId) {
      setValue('year', String(titles[0]?.year ?? ''), UPDATE_OPTIONS);
    }
    setValue('linkedTitles', titles, UPDATE_OPTIONS);
  }

  return {
    linkedTitles,
    linkTitle(title) {
      const takesTypedSeasons = title.mediaType === 'tv' && linkedTitles.length === 0;
      const seasonNumbers = takesTypedSeasons
        ? parseCaseName(getValues('title')).seasonNumbers
        : [];
      replaceLinks([...linkedTitles, toLinkedTitle(title, seasonNumbers)]);
    },
    unlinkTitle: (titleId) =>
      replaceLinks(linkedTitles.filter((title) => title.titleId !== titleId)),
    setSeasons: (titleId, seasonNumbers) =>
      replaceLinks(
        linkedTitles.map((title) =>
          title.titleId === titleId ? { ...title, seasonNumbers } : title,
        ),
      ),
  };
}
