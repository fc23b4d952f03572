import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportOptionFields } from '../../components/reports/ReportOptionFields';
import { Button, OptionRow, Section, Sheet } from '../../components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '../../domain/languages';
import type { ReportOptions } from '../../domain/report';

interface ReportOptionsSheetProps {
  initialOptions: ReportOptions;
  /** Several changes are reported together, so that they cost one render. */
  onClose(options: ReportOptions): void;
}

export function ReportOptionsSheet({
  initialOptions,
  onClose,
}: ReportOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [options, setOptions] = useState(initialOptions);

  function changeOptions(changes: Partial<ReportOptions>): void {
    setOptions(current => ({ ...current, ...changes }));
  }

  return (
    <Sheet
      title={t('preview.options.title')}
      onClose={() => onClose(options)}
      footer={
        <Button label={t('common.done')} onPress={() => onClose(options)} />
      }
    >
      <Section variant="list">
        <OptionRow
          icon="language-outline"
          title={t('preview.options.language')}
          options={LANGUAGES.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          value={options.language}
          onChange={language => changeOptions({ language })}
        />
      </Section>
      <ReportOptionFields options={options} onChange={changeOptions} />
    </Sheet>
  );
}
