import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isBluetoothReady } from '../../../../../src/core/link/bluetoothAccess';
import { PAIRING_CODE_LENGTH } from '../../../../../src/core/link/pairingCode';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PhoneText } from '../../components/PhoneText';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { BluetoothNotice } from '../../components/transfer/BluetoothNotice';
import { useCompanionState } from '../../hooks/useCompanionState';
import type { ScreenProps } from '../../navigation/routes';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { CodeInput } from './CodeInput';
import { PairedWatchCard } from './PairedWatchCard';
import { PairingInstructions } from './PairingInstructions';

export function PairScreen({ navigation }: ScreenProps<'Pair'>): ReactElement {
  const { t } = useTranslation();
  const { companion } = usePhoneRuntime();
  const companionState = useCompanionState();
  const [isPaired, setIsPaired] = useState(false);
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isSubmitting },
  } = useForm({ defaultValues: { code: '' } });
  const { field } = useController({ control, name: 'code' });
  const isCodeComplete = field.value.length === PAIRING_CODE_LENGTH;
  const hasBluetoothProblem = !isBluetoothReady(companionState);

  useEffect(() => () => companion.cancelPairing(), [companion]);

  const submitCode = handleSubmit(async ({ code }) => {
    const result = await companion.pair(code);
    if (result === 'paired') {
      setIsPaired(true);
    } else if (result !== 'cancelled') {
      setError('code', { message: t(`phone.pair.errors.${result}`) });
    }
  });

  if (isPaired) {
    return (
      <Screen
        title={t('phone.pair.title')}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <ScrollContent>
          <PairedWatchCard
            title={t('phone.pair.success', {
              watchName: companionState.watchName,
            })}
            message={t('phone.pair.successHint')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('phone.pair.title')}
      footer={
        <>
          {isSubmitting && (
            <Button
              variant="plain"
              label={t('common.cancel')}
              onPress={companion.cancelPairing}
            />
          )}
          <Button
            label={
              isSubmitting ? t('phone.pair.searching') : t('phone.pair.submit')
            }
            isBusy={isSubmitting}
            isDisabled={!isCodeComplete}
            onPress={submitCode}
          />
        </>
      }
    >
      <ScrollContent>
        {hasBluetoothProblem && <BluetoothNotice />}
        <Card isPadded>
          <PairingInstructions />
          <CodeInput
            code={field.value}
            hasError={errors.code !== undefined}
            isReadOnly={isSubmitting}
            onChange={field.onChange}
            onSubmit={() => isCodeComplete && submitCode()}
          />
          {errors.code && (
            <PhoneText
              role="alert"
              variant="smallBody"
              color="error"
              isCentered
            >
              {errors.code.message}
            </PhoneText>
          )}
        </Card>
        {!hasBluetoothProblem && <BluetoothNotice />}
      </ScrollContent>
    </Screen>
  );
}
