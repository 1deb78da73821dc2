import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneNavigation } from '../../navigation/routes';
import { Button, type ButtonProps } from '../Button';

/** The phone cannot tell a reinstalled or replaced watch from one that is out of range. */
export function PairAgainButton({
  style,
}: Pick<ButtonProps, 'style'>): ReactElement {
  const { t } = useTranslation();
  const navigation = usePhoneNavigation();
  return (
    <Button
      variant="plain"
      isCompact
      label={t('pairing.pairAgain')}
      onPress={() => navigation.navigate('Pair')}
      style={style}
    />
  );
}
