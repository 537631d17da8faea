import { useState, type ReactNode } from 'react';

import type { OptionListProps } from '@/components/OptionList';
import { OptionSheet } from '@/components/OptionSheet';
import { Row } from '@/components/Row';

interface ChoiceRowProps<Value> extends OptionListProps<Value> {
  label: string;
  sheetTitle: string;
}

/** Shows the chosen one of a few options, and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>({
  label,
  sheetTitle,
  ...props
}: ChoiceRowProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chosenOption = props.options.find(({ value }) => value === props.value);
  return (
    <>
      <Row label={label} value={chosenOption?.label} onPress={() => setIsSheetOpen(true)} />
      <OptionSheet
        visible={isSheetOpen}
        title={sheetTitle}
        onClose={() => setIsSheetOpen(false)}
        {...props}
      />
    </>
  );
}
