import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportOptionFields } from '../../components/reports/ReportOptionFields';
import {
  ListRow,
  OptionRow,
  QueryBoundary,
  Screen,
  Section,
  Text,
  useShowError,
} from '../../components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '../../domain/languages';
import type { ReportOptions } from '../../domain/report';
import {
  formatReportNumber,
  getDefaultReportOptions,
} from '../../domain/reportRules';
import { useAppContext } from '../../hooks/useAppContext';
import { useSettings } from '../../hooks/useSettings';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { loadNextReportNumber } from '../../usecases/reports/reportNumbers';
import { updateReportDefaults } from '../../usecases/reports/updateReportDefaults';
import { NextNumberDialog } from './NextNumberDialog';

export function ReportDefaultsScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const settings = useSettings();
  const showError = useShowError();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const nextNumberQuery = useStoredQuery({
    queryKey: ['nextReportNumber'],
    tables: ['reportCounters'],
    load: loadNextReportNumber,
  });

  function changeDefaults(changes: Partial<ReportOptions>): void {
    updateReportDefaults(context, changes).catch(showError);
  }

  return (
    <Screen title={t('preview.defaults.title')}>
      <Text variant="detail" tone="muted">
        {t('preview.defaults.hint')}
      </Text>
      <Section variant="list">
        <OptionRow
          icon="language-outline"
          title={t('preview.options.language')}
          options={[
            { value: null, label: t('preview.options.appLanguage') },
            ...LANGUAGES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
            })),
          ]}
          value={settings.reportDefaults.language ?? null}
          onChange={language =>
            changeDefaults({ language: language ?? undefined })
          }
        />
      </Section>
      <Section>
        <ReportOptionFields
          options={getDefaultReportOptions(
            settings,
            context.services.locale.getRegion(),
          )}
          onChange={changeDefaults}
        />
      </Section>
      <QueryBoundary query={nextNumberQuery} skeleton={null}>
        {next => (
          <Section variant="list" title={t('preview.defaults.numbering')}>
            <ListRow
              icon="pricetag-outline"
              title={t('preview.defaults.nextNumber')}
              value={formatReportNumber(next.year, next.sequenceNumber)}
              onPress={() => setIsDialogOpen(true)}
            />
            {isDialogOpen && (
              <NextNumberDialog
                {...next}
                onClose={() => setIsDialogOpen(false)}
              />
            )}
          </Section>
        )}
      </QueryBoundary>
    </Screen>
  );
}
