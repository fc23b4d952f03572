import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RecordSeed, RecordTarget } from '../domain/record';
import { createId } from '../encryption/primitives';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

/** Returns a function that gives a new record its id and default values. */
export function useCreateRecordTarget(): (
  values?: Partial<Omit<RecordSeed, 'severity'>>,
) => Required<RecordTarget> {
  const { t } = useTranslation();
  const services = useServices();
  const { formatDateTime } = useFormatters();
  const { defaultSeverity } = useSettings();

  return ({ title, customerId = null, equipmentId = null } = {}) => {
    const dateTime = formatDateTime(services.clock.now());
    return {
      id: createId(services),
      seed: {
        title: title ?? t('editor.defaultTitle', { dateTime }),
        severity: defaultSeverity,
        customerId,
        equipmentId,
      },
    };
  };
}

/** Opens the editor on a new record, which its first input stores. */
export function useStartRecord(): (
  links?: Partial<Pick<RecordSeed, 'customerId' | 'equipmentId'>>,
) => void {
  const navigation = useNavigation();
  const createRecordTarget = useCreateRecordTarget();
  return links =>
    navigation.navigate('RecordEditor', { target: createRecordTarget(links) });
}
