import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/ui';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import type { VisitReport } from '../../domain/visitReport';
import { useAppContext } from '../../hooks/useAppContext';
import { useAutosavedValue } from '../../hooks/useAutosave';
import { updateVisitReport } from '../../usecases/visits/updateVisitReport';

export function VisitNoteField({
  visitReport,
  name,
}: {
  visitReport: VisitReport;
  name: 'scope' | 'limitations';
}): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const [text, setText] = useAutosavedValue(
    `${visitReport.id}/${name}`,
    visitReport[name],
    value => updateVisitReport(context, visitReport.id, { [name]: value }),
  );
  return (
    <TextField
      multiline
      minLineCount={2}
      label={t(`visit.editor.${name}`)}
      placeholder={t(`visit.editor.${name}Placeholder`)}
      maxLength={MAX_TEXT_LENGTH}
      value={text}
      onChangeText={setText}
    />
  );
}
