import { useRef, type ReactElement } from 'react';
import { DividedList, ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetHandle } from './Sheet';

interface ActionSheetProps {
  title: string;
  actions: ListRowProps[];
  onClose(): void;
}

/** A menu, or with `isSelected` a list of choices. It closes before the chosen action runs. */
export function ActionSheet({
  title,
  actions,
  onClose,
}: ActionSheetProps): ReactElement {
  const sheetRef = useRef<SheetHandle>(null);
  return (
    <Sheet ref={sheetRef} title={title} onClose={onClose}>
      <DividedList>
        {actions.map(action => (
          <ListRow
            key={action.label}
            {...action}
            onPress={() => sheetRef.current?.closeSheet(action.onPress)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
