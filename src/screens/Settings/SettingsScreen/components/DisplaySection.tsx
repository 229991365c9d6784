import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SelectRow } from '../../../../components/organisms/SelectRow';
import { settingsSchema } from '../../../../domain/settings/settings';
import { useSettingProps } from '../../../../hooks/useSettingProps';
import { useLocale } from '../../../../i18n/LocaleContext';

const APPEARANCES = settingsSchema.shape.appearance.unwrap().options;
const LANGUAGE_SETTINGS = settingsSchema.shape.language.unwrap().options;

export function DisplaySection() {
  const { t } = useLocale();
  const appearanceProps = useSettingProps('appearance');
  const languageProps = useSettingProps('language');

  return (
    <RowGroup title={t('settings.display')}>
      <SelectRow
        icon={SunMoon}
        label={t('settings.appearance')}
        options={APPEARANCES.map(value => ({ value, label: t(`settings.appearances.${value}`) }))}
        {...appearanceProps}
      />
      <SelectRow
        icon={Languages}
        label={t('settings.language')}
        options={LANGUAGE_SETTINGS.map(value => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        {...languageProps}
      />
    </RowGroup>
  );
}
