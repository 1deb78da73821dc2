import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toSearchTerms } from '../../../../../src/core/common/searchTerms';
import {
  findPackJob,
  isJobActive,
} from '../../../../../src/core/transfer/transferJob';
import {
  useLanguageList,
  type LanguageListItem,
} from '../../../../../src/hooks/useLanguageList';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { StateMessage } from '../../components/StateMessage';
import { ConnectionNotice } from '../../components/transfer/ConnectionNotice';
import { KeepOpenHint } from '../../components/transfer/KeepOpenHint';
import { useCompanionState } from '../../hooks/useCompanionState';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { PackRow } from './PackRow';

function searchLanguages(
  languages: LanguageListItem[],
  query: string,
): LanguageListItem[] {
  const queryTerms = toSearchTerms(query);
  return languages.filter(({ code, name, translatedName = '' }) =>
    toSearchTerms(`${code} ${name} ${translatedName}`).includes(queryTerms),
  );
}

export function LanguagePacksScreen(): ReactElement {
  const { t } = useTranslation();
  const { fileStorage } = usePhoneRuntime().services;
  const { installedLanguages, jobs } = useCompanionState();
  const [query, setQuery] = useState('');
  // Packs that were queued earlier come first. A row does not move when its Install is pressed.
  const [initialJobs] = useState(jobs);
  const matches = searchLanguages(useLanguageList(fileStorage), query);
  const languages = [
    ...matches.filter(({ code }) => findPackJob(initialJobs, code)),
    ...matches.filter(({ code }) => !findPackJob(initialJobs, code)),
  ];

  function isInstalled({ code }: LanguageListItem): boolean {
    return installedLanguages.includes(code);
  }

  function renderRow(language: LanguageListItem): ReactElement {
    return (
      <PackRow
        key={language.code}
        language={language}
        isInstalled={isInstalled(language)}
        job={findPackJob(jobs, language.code)}
      />
    );
  }

  return (
    <Screen
      title={t('phone.packs.title')}
      footer={jobs.some(isJobActive) && <KeepOpenHint />}
    >
      <ScrollContent>
        <ConnectionNotice />
        <SearchField
          label={t('phone.packs.search')}
          query={query}
          onChange={setQuery}
        />
        <RowGroup title={t('phone.packs.installedSection')}>
          {languages.filter(isInstalled).map(renderRow)}
        </RowGroup>
        <RowGroup title={t('phone.packs.availableSection')}>
          {languages.filter(language => !isInstalled(language)).map(renderRow)}
        </RowGroup>
        {languages.length === 0 && (
          <StateMessage
            icon="magnify"
            accent="gray"
            title={t('phone.packs.noMatch')}
            message={t('phone.packs.noMatchHint')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
