import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportOptions } from '../../domain/report';
import { Field, SegmentedControl } from '../ui';

const PAPER_SIZES = ['a4', 'letter'] as const;
const PHOTO_QUALITIES = ['standard', 'high'] as const;
const PHOTOS_PER_ROW = [1, 2] as const;

interface ReportOptionFieldsProps {
  options: ReportOptions;
  onChange(changes: Partial<ReportOptions>): void;
}

/** Every report option but the language, whose choices differ by screen. */
export function ReportOptionFields({
  options,
  onChange,
}: ReportOptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('preview.options.paperSize')}>
        <SegmentedControl
          label={t('preview.options.paperSize')}
          options={PAPER_SIZES.map(value => ({
            value,
            label: t(`preview.options.${value}`),
          }))}
          value={options.paperSize}
          onChange={paperSize => onChange({ paperSize })}
        />
      </Field>
      <Field
        label={t('preview.options.photoQuality')}
        hint={t('preview.options.qualityHint')}
      >
        <SegmentedControl
          label={t('preview.options.photoQuality')}
          options={PHOTO_QUALITIES.map(value => ({
            value,
            label: t(`preview.options.${value}`),
          }))}
          value={options.photoQuality}
          onChange={photoQuality => onChange({ photoQuality })}
        />
      </Field>
      <Field label={t('preview.options.photosPerRow')}>
        <SegmentedControl
          label={t('preview.options.photosPerRow')}
          options={PHOTOS_PER_ROW.map(value => ({
            value,
            label: String(value),
          }))}
          value={options.photosPerRow}
          onChange={photosPerRow => onChange({ photosPerRow })}
        />
      </Field>
    </>
  );
}
