import type { ReactElement } from 'react';
import { DividedList, ListRow, type ListRowProps } from './ListRow';
import { runAfterSheetCloses, Sheet } from './Sheet';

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
  return (
    <Sheet title={title} onClose={onClose}>
      <DividedList>
        {actions.map(action => (
          <ListRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              runAfterSheetCloses(action.onPress);
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
