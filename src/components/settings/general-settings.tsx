import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthStartRow } from '@/components/ledger/month-start-row';
import { FormGroup } from '@/components/ui/form/form-group';
import { ChoiceRow, PickerRow, SelectRow } from '@/components/ui/form/rows';
import { type Language, LANGUAGES } from '@/domain/language';
import { EXPIRY_WINDOWS, THEME_CHOICES } from '@/domain/settings';
import { useNavigator } from '@/hooks/use-navigator';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

import { SettingsSection } from './settings-section';

/** Each in its own words, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ja: '日本語',
  ko: '한국어',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
};

export function GeneralSettings(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const settings = useSettings();
  const update = useUpdateSettings();
  return (
    <SettingsSection title={t('settings.headings.general')}>
      <FormGroup>
        <ChoiceRow
          label={t('settings.expiryWindow')}
          hint={t('settings.expiryWindowHint')}
          options={EXPIRY_WINDOWS.map((count) => ({ value: count, label: t('settings.days', { count }) }))}
          value={settings.expiryWindow}
          onChange={(expiryWindow) => update.run({ expiryWindow })}
        />
        <PickerRow
          label={t('settings.currency')}
          shown={settings.currency}
          onPress={() => navigator.navigate('Currency')}
        />
        <MonthStartRow />
        <SelectRow
          label={t('settings.language')}
          options={[
            { value: null, label: t('settings.followSystem') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={settings.locale}
          onChange={(locale) => update.run({ locale })}
        />
        <ChoiceRow
          label={t('settings.theme')}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => update.run({ theme })}
        />
      </FormGroup>
    </SettingsSection>
  );
}
