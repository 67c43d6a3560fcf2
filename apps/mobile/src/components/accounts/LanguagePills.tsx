import { ChoiceBox } from '@/components/ui';
import { useWords } from '@/i18n';
import { chooseLanguage } from '@/services/accounts';
import { reportFailure } from '@/services/api';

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
      onChange={(chosen) => chooseLanguage(chosen).catch(reportFailure)}
    />
  );
}
