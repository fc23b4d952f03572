import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface RecordSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode if needed, and keeps what is selected. */
  addRecords(recordIds: string[]): void;
  toggleRecord(recordId: string): void;
  cancelSelection(): void;
}

/** Android Back leaves selection mode before it leaves the screen. */
export function useRecordSelection(): RecordSelection {
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') {
        return;
      }
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => listener.remove();
    }, [isSelecting]),
  );

  const toggleRecord = useCallback((recordId: string) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(recordId)) {
        nextIds.add(recordId);
      }
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    addRecords: recordIds =>
      setSelectedIds(new Set([...(selectedIds ?? []), ...recordIds])),
    toggleRecord,
    cancelSelection: () => setSelectedIds(null),
  };
}
