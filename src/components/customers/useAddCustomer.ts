import { useNavigation } from '@react-navigation/native';
import { useAccess } from '../../hooks/useAccess';

/** Returns a function that opens the form, or Upgrade without Pro. */
export function useAddCustomer(): () => void {
  const navigation = useNavigation();
  const { isPro } = useAccess();
  return () =>
    isPro
      ? navigation.navigate('CustomerForm', {})
      : navigation.navigate('Upgrade');
}
