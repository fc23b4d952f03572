import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary, Screen } from '../../components/ui';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { loadBusinessProfile } from '../../usecases/businessProfile/loadBusinessProfile';
import { BusinessProfileForm } from './BusinessProfileForm';

export function BusinessProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useStoredQuery({
    queryKey: ['businessProfile'],
    // Only this screen changes the profile, and it closes after saving.
    tables: [],
    load: loadBusinessProfile,
  });

  return profile.data ? (
    <BusinessProfileForm profile={profile.data} />
  ) : (
    <Screen title={t('pro.profile.title')} scrollable={false}>
      <QueryBoundary query={profile}>{() => null}</QueryBoundary>
    </Screen>
  );
}
