import { ChoiceBox } from '@/components/ui';
import { setLanguage, useWords } from '@/i18n';

const options = [
  { value: 'nb', label: 'Norsk' },
  { value: 'en', label: 'English' },
] as const;

export function LanguagePills() {
  const { t, language } = useWords();
  return (
    <ChoiceBox
      hideLabel
      layout="pills"
      label={t('accounts.language')}
      options={options}
      value={language}
      onChange={setLanguage}
    />
  );
}
