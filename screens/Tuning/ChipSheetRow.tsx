import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../theme/layout';

interface ChipSheetRowProps<Value> extends PropsWithChildren {
  label: string;
  summary: string;
  options: { value: Value; label: string }[];
  values: Value[];
  onChange(values: Value[]): void;
}

/** A row that opens a sheet with a chip for each option, below `children`. */
export function ChipSheetRow<Value extends string | number>({
  label,
  summary,
  options,
  values,
  onChange,
  children,
}: ChipSheetRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  function selectValue(value: Value, isSelected: boolean): void {
    onChange(
      isSelected ? [...values, value] : values.filter(other => other !== value),
    );
  }

  return (
    <>
      <ListRow label={label} value={summary} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={label}
          onClose={closeSheet}
          footer={
            <Button variant="primary" label="Done" onPress={closeSheet} />
          }
        >
          {children}
          <Row $gap="sm" $wrap>
            {options.map(option => (
              <Chip
                key={option.value}
                label={option.label}
                isSelected={values.includes(option.value)}
                onChange={isSelected => selectValue(option.value, isSelected)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
