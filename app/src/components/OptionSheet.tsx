import type { ReactNode } from 'react';

import {
  OptionList,
  SearchableOptionList,
  type OptionListProps,
  type OptionValue,
} from './OptionList';
import { Sheet, type SheetProps } from './Sheet';

export type { Option } from './OptionList';

type OptionSheetProps<Value> = OptionListProps<Value> &
  Pick<SheetProps, 'visible' | 'label' | 'title' | 'footer' | 'onClose'>;

/** A longer list gets a search field, and is virtualised. */
const maxUnsearchedOptionCount = 15;

/** A sheet for picking one of `options`. A pick calls `onClose`, then `onSelect`. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,

  ...props
}: OptionSheetProps<Value>): ReactNode {
  const isSearchable = options.length > maxUnsearchedOptionCount;
  const List = isSearchable ? SearchableOptionList : OptionList;
  return (
    <Sheet scrollable={!isSearchable} {...props}>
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
