import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_CODES } from '../../../../../src/core/languages/languageCodes';
import { isEntriesJob } from '../../../../../src/core/transfer/transferJob';
import { countEntries } from '../../../../../src/core/wordList/wordList';
import { NavigationRow } from '../../components/NavigationRow';
import { RowGroup } from '../../components/RowGroup';
import { useCompanionState } from '../../hooks/useCompanionState';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useJobSubtitle } from '../../hooks/useJobSubtitle';
import { usePhoneNavigation } from '../../navigation/routes';
import { usePhoneSelector } from '../../store/hooks';

/** The status of a feature's first unfinished job replaces its subtitle. */
export function FeatureRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = usePhoneNavigation();
  const formatDate = useDateFormatter();
  const getSubtitle = useJobSubtitle();
  const { watchName, installedLanguages, backups, jobs } = useCompanionState();
  const unsentCount = usePhoneSelector(state => countEntries(state.unsentList));
  const unfinishedJobs = jobs.filter(job => job.state !== 'done');
  const packJob = unfinishedJobs.find(job => job.kind === 'pack');
  const entriesJob = unfinishedJobs.find(isEntriesJob);
  const backupJob = unfinishedJobs.find(
    job => job.kind !== 'pack' && !isEntriesJob(job),
  );
  return (
    <RowGroup>
      <NavigationRow
        icon="web"
        accent="blue"
        title={t('phone.packs.title')}
        subtitle={
          watchName === null
            ? t('phone.home.packsHint')
            : t('phone.home.installedCount', {
                installed: installedLanguages.length,
                total: LANGUAGE_CODES.length,
              })
        }
        {...(packJob && getSubtitle(packJob))}
        onPress={() => navigation.navigate('LanguagePacks')}
      />
      <NavigationRow
        icon="book-open-variant"
        accent="green"
        title={t('phone.words.title')}
        subtitle={
          unsentCount > 0
            ? t('phone.home.unsentCount', { total: unsentCount })
            : t('phone.home.wordsHint')
        }
        {...(entriesJob && getSubtitle(entriesJob))}
        onPress={() => navigation.navigate('Words', { kind: 'words' })}
      />
      <NavigationRow
        icon="backup-restore"
        accent="amber"
        title={t('phone.backup.title')}
        subtitle={
          backups.length > 0
            ? formatDate(backups[0].createdAt)
            : t('phone.home.noBackup')
        }
        {...(backupJob && getSubtitle(backupJob))}
        onPress={() => navigation.navigate('Backup')}
      />
      <NavigationRow
        icon="cloud-outline"
        accent="violet"
        title={t('online.title')}
        subtitle={t('online.phone.homeHint')}
        onPress={() => navigation.navigate('OnlineServices')}
      />
    </RowGroup>
  );
}
