import { type ReactElement, useState } from 'react';
import { Modal } from 'react-native';
import type { DatePickerProps } from '../../src/services/pickers';
import './views.css';

/** A dialog with one input, labeled "Date". */
export function DatePicker({
  initialDate,
  locale,
  colorScheme,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  return (
    <Modal transparent aria-label="Date picker" onRequestClose={onCancel}>
      <div className="date-picker" lang={locale} style={{ colorScheme }}>
        <div>
          <input
            type="date"
            aria-label="Date"
            max="9999-12-31"
            value={date}
            onChange={event => setDate(event.target.value)}
          />
          <button onClick={onCancel}>{cancelLabel}</button>
          <button disabled={!date} onClick={() => onConfirm(date)}>
            {confirmLabel}
          </button>
        </div>
      </div>
    </Modal>
  );
}
