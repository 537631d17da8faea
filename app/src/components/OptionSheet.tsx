import type { ReactNode } from 'react';

import {
  OptionList,
  SearchableOptionList,
  type OptionListProps,
  type OptionValue,
} from './OptionList';
import { Sheet, type SheetProps } from './Sheet';

export type { Option } from './OptionList';

interface OptionSheetProps<Value>
  extends
    OptionListProps<Value>,
    Pick<SheetProps, 'visible' | 'label' | 'title' | 'footer' | 'onClose'> {
  /** Adds a search field and virtualises the list. A long list has it by default. */
  searchable?: boolean;
}

const maxUnsearchedOptionCount = 15;

/** A sheet for picking one of `options`. A pick calls `onClose`, then `onSelect`. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  searchable = options.length > maxUnsearchedOptionCount,
  ...props
}: OptionSheetProps<Value>): ReactNode {
  const List = searchable ? SearchableOptionList : OptionList;
  return (
    <Sheet scrollable={!searchable} {...props}>
      <List
        options={options}
        value={value}
        onSelect={(selectedValue) => {
          props.onClose();
          onSelect(selectedValue);
        }}
      />
    </Sheet>
  );
}
