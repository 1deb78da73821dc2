import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, type RowProps } from '../../components/Row';

interface StepRowProps extends RowProps {
  isDone: boolean;
  /** Makes the step the screen's main action, unless `isDone`. */
  isNext: boolean;
}

export function StepRow({
  isDone,
  isNext,
  ...rowProps
}: StepRowProps): ReactElement {
  const { t } = useTranslation();
  return isDone ? (
    <Row {...rowProps} icon="check" accent="green" detail={t('common.done')} />
  ) : (
    <Row {...rowProps} variant={isNext ? 'primary' : 'default'} />
  );
}
