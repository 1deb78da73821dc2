import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { useLanguageList } from '../../../../../src/hooks/useLanguageList';
import { resolveUiLanguage } from '../../../../../src/localization/resolveUiLanguage';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { LanguageBadge } from '../../components/LanguageBadge';
import { RowGroup } from '../../components/RowGroup';
import { RowIcon } from '../../components/RowIcon';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { usePhoneDispatch, usePhoneSelector } from '../../store/hooks';
import { uiLanguageSelected } from '../../store/preferencesSlice';

export function InterfaceLanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const { fileStorage, deviceInfo } = usePhoneRuntime().services;
  const languages = useLanguageList(fileStorage);
  const uiLanguage = usePhoneSelector(state => state.preferences.uiLanguage);
  const deviceLanguage = resolveUiLanguage(null, deviceInfo.languageTags);
  return (
    <Screen title={t('phone.language.title')}>
      <ScrollContent>
        <Card>
          <ChoiceRow
            role="radio"
            title={t('phone.language.device')}
            subtitle={getLanguage(deviceLanguage).name}
            leading={<RowIcon icon="cellphone" accent="violet" />}
            isChecked={uiLanguage === null}
            onPress={() => dispatch(uiLanguageSelected(null))}
          />
        </Card>
        <RowGroup>
          {languages.map(({ code, name, translatedName }) => (
            <ChoiceRow
              key={code}
              role="radio"
              title={name}
              subtitle={translatedName}
              leading={<LanguageBadge languageCode={code} />}
              isChecked={uiLanguage === code}
              onPress={() => dispatch(uiLanguageSelected(code))}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
