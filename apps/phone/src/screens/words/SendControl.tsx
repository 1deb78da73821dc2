import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransferErrorCode } from '../../../../../src/core/transfer/transferJob';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { JobRow } from '../../components/transfer/JobRow';
import { KeepOpenHint } from '../../components/transfer/KeepOpenHint';
import { useCompanionState } from '../../hooks/useCompanionState';
import { usePhoneNavigation } from '../../navigation/routes';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { usePhoneDispatch, usePhoneSelector } from '../../store/hooks';
import { transferChanged } from '../../store/unsentListSlice';

interface SendControlProps {
  /** Called if the job could not be queued. */
  onError: (errorCode: TransferErrorCode) => void;
}

export function SendControl({ onError }: SendControlProps): ReactElement {
  const { t } = useTranslation();
  const navigation = usePhoneNavigation();
  const dispatch = usePhoneDispatch();
  const { companion } = usePhoneRuntime();
  const { jobs, watchName } = useCompanionState();
  const { transfer, ...wordList } = usePhoneSelector(state => state.unsentList);
  const [isQueueing, setIsQueueing] = useState(false);
  const job = jobs.find(({ id }) => id === transfer?.jobId);

  async function sendEntries(): Promise<void> {
    setIsQueueing(true);
    const result = await companion.sendEntries(wordList);
    setIsQueueing(false);
    if (result.isValid) {
      dispatch(transferChanged({ jobId: result.value, wordList }));
    } else {
      onError(result.errorCode);
    }
  }

  if (job) {
    return (
      <>
        <Card>
          <JobRow job={job} title={t('phone.words.send')} />
        </Card>
        <KeepOpenHint />
      </>
    );
  }
  if (watchName === null) {
    return (
      <Button
        label={t('phone.pair.title')}
        onPress={() => navigation.navigate('Pair')}
      />
    );
  }
  return (
    <Button
      icon="send"
      label={t('phone.words.send')}
      isBusy={isQueueing}
      onPress={sendEntries}
    />
  );
}
