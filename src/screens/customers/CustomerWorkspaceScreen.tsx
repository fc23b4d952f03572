import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../theme';
import { CustomerBoundary } from './CustomerBoundary';
import { useWorkspace } from './useWorkspace';
import { WorkspaceSummary } from './WorkspaceSummary';
import { WorkspaceTabs } from './WorkspaceTabs';

export function CustomerWorkspaceScreen({
  navigation,
  route,
}: ScreenProps<'CustomerWorkspace'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { customerId } = route.params;
  const workspace = useWorkspace(customerId);

  return (
    <CustomerBoundary customerId={customerId}>
      {customer => (
        <Screen
          title={t('customers.customer')}
          scrollable={false}
          contentStyle={[styles.content, { paddingBottom: insets.bottom }]}
          actions={
            <IconButton
              icon="create-outline"
              label={t('customers.edit')}
              onPress={() =>
                navigation.navigate('CustomerForm', { customerId })
              }
            />
          }
        >
          <WorkspaceSummary customer={customer} workspace={workspace} />
          <WorkspaceTabs customer={customer} workspace={workspace} />
        </Screen>
      )}
    </CustomerBoundary>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The tabs' footers continue under the home indicator.
  content: { marginBottom: 0, backgroundColor: colors.surface },
}));
