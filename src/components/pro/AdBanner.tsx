import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAccess } from '../../hooks/useAccess';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { createThemedStyles, spacing } from '../../theme';

/** A later banner would move the list while the user is tapping it. */
const LOAD_TIMEOUT_MS = 5_000;

export function AdBanner(): ReactElement | null {
  const { ads } = useServices();
  const { isPro } = useAccess();
  const { adsConsent } = useSettings();
  const isOnline = useIsOnline();
  const isAllowed = !isPro && adsConsent !== 'denied' && isOnline;
  return isAllowed && ads.canShow() ? <CollapsibleSlot /> : null;
}

function CollapsibleSlot(): ReactElement | null {
  const { BannerSlot } = useServices().ads;
  const styles = useStyles();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  useEffect(() => {
    if (status === 'loading') {
      const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [status]);

  if (status === 'failed') {
    return null;
  }
  return (
    <View style={status === 'loaded' && styles.frame}>
      <BannerSlot
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
