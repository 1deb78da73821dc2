import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Row, type RowProps } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import { useDialogs } from '../../navigation/useDialogs';

interface SelectRowProps<Value>
  extends Pick<RowProps, 'label' | 'icon' | 'accent'> {
  value: Value;
  options: readonly Value[];
  formatValue: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A row that shows `value` and opens the list of `options`. */
export function SelectRow<Value extends string | number>({
  value,
  options,
  formatValue,
  onChange,
  ...rowProps
}: SelectRowProps<Value>): ReactElement {
  const { showDialog, closeDialog } = useDialogs();

  function renderOption(option: Value): ReactElement {
    return (
      <ChoiceRow
        key={option}
        label={formatValue(option)}
        isSelected={option === value}
        onPress={() => {
          closeDialog();
          onChange(option);
        }}
      />
    );
  }

  return (
    <Row
      {...rowProps}
      detail={formatValue(value)}
      onPress={() =>
        showDialog(
          <ScalingList
            title={rowProps.label}
            items={options}
            renderItem={renderOption}
          />,
        )
      }
    />
  );
}
