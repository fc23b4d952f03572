import type { RecordTarget } from '../../domain/record';
import { useAppContext } from '../../hooks/useAppContext';
import { useAutosavedValue } from '../../hooks/useAutosave';
import {
  updateRecord,
  type RecordFields,
} from '../../usecases/records/updateRecord';

/** The props of a component that edits one field of a record. */
export interface RecordFieldProps<Name extends keyof RecordFields> {
  target: RecordTarget;
  storedValue: RecordFields[Name];
}

/** Autosaved state for the field `name`, local to the calling component. */
export function useRecordField<Name extends keyof RecordFields>(
  target: RecordTarget,
  name: Name,
  storedValue: RecordFields[Name],
): [RecordFields[Name], (value: RecordFields[Name]) => void] {
  const context = useAppContext();
  return useAutosavedValue(`${target.id}/${name}`, storedValue, value =>
    updateRecord(context, target, { [name]: value }),
  );
}
