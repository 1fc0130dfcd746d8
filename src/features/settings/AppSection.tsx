import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import type { IconGlyph } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { type Option, OptionList } from '../../components/OptionList';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { usePreference } from '../../state/hooks';

const APPEARANCES = ['system', 'dark', 'light'] as const;
const LANGUAGES = ['system', 'fr', 'en'] as const;

export function AppSection({ onOpenAbout }: { onOpenAbout: () => void }): ReactElement {
  const { t } = useTranslation();
  const [appearance, setAppearance] = usePreference('appearance');
  const [language, setLanguage] = usePreference('language');
  return (
    <Section title={t('settings.sections.app')}>
      <ListCard>
        <ChoiceRow
          icon={SunMoon}
          label={t('settings.appearance.label')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.${value}`),
          }))}
          value={appearance}
          onChange={setAppearance}
        />
        <ChoiceRow
          icon={Languages}
          label={t('settings.language.label')}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
          value={language}
          onChange={setLanguage}
        />
        <ListRow icon={Info} label={t('settings.about.label')} onPress={onOpenAbout} />
      </ListCard>
    </Section>
  );
}

interface ChoiceRowProps<Value> {
  icon: IconGlyph;
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(newValue: Value): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <OptionList label={label} options={options} value={value} onChange={selectValue} />
        </Sheet>
      )}
    </>
  );
}
