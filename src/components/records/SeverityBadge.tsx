import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Severity } from '../../domain/record';
import { SEVERITY_ICONS, useTheme } from '../../theme';
import { Badge } from '../ui';

export function SeverityBadge({
  severity,
}: {
  severity: Severity;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Badge
      label={t(`severity.${severity}`)}
      icon={SEVERITY_ICONS[severity]}
      tint={colors.severity[severity]}
    />
  );
}
