import { type ReactElement, useState } from 'react';

import type { DatePickerProps } from '../../src/shared/application/ports/DatePicker';
import { Button } from '../../src/shared/ui/Button';
import { Sheet } from '../../src/shared/ui/Sheet';

export function BrowserDatePicker({
  label,
  value,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);
  return (
    <Sheet
      title={label}
      isOpen
      onClose={onDismiss}
      footer={
        <Button
          label="Done"
          isDisabled={!date}
          onPress={() => onSelect(date)}
        />
      }
    >
      <input
        type="date"
        aria-label="Date picker"
        className="h-13 rounded-control border border-border bg-card px-3.5 text-foreground"
        value={date}
        onChange={event => setDate(event.target.value)}
      />
    </Sheet>
  );
}
