import {
  hasNameColumn,
  LEGACY_ENCODINGS,
  STAFF_FIELDS,
  type StaffField,
} from '@salver/core/rules/staffFile/fields';
import type { ReactNode } from 'react';
import { Banner, Card, Grid, joinParts, Section, Select } from '@/components/ui';
import { useText } from '@/hooks/useText';
import type { ImportDraft, ParseOptions } from './importDraft';

const ENCODING_OPTIONS = ['auto', ...LEGACY_ENCODINGS] as const;

interface ColumnsStepProps {
  draft: ImportDraft;
  /** The field of each column, by column index. */
  fields: StaffField[];
  disabled: boolean;
  onFieldsChange(fields: StaffField[]): void;
  onOptionsChange(options: ParseOptions): void;
}

export function ColumnsStep({
  draft: { preview, options },
  fields,
  disabled,
  onFieldsChange,
  onOptionsChange,
}: ColumnsStepProps): ReactNode {
  const t = useText();
  const fieldOptions = STAFF_FIELDS.map((value) => ({
    value,
    label: t(`staffImport.fields.${value}`),
  }));
  const nonEmptyColumns = preview.columns
    .map((column, index) => ({ ...column, index }))
    .filter(({ heading, samples }) => heading !== '' || samples.length > 0);
  const setField = (columnIndex: number, nextField: StaffField): void =>
    onFieldsChange(fields.map((field, index) => (index === columnIndex ? nextField : field)));

  return (
    <>
      {preview.sheets.length > 1 && (
        <Select
          label={t('staffImport.columns.sheet')}
          icon="layers"
          options={preview.sheets.map((label, value) => ({ value, label }))}
          value={preview.sheet}
          disabled={disabled}
          onChange={(sheet) => onOptionsChange({ sheet })}
        />
      )}
      <Section title={t('staffImport.columns.title')} hint={t('staffImport.columns.hint')}>
        {!hasNameColumn(fields) && <Banner tone="amber" message={t('problems.no_name_column')} />}
        <Grid columns={{ tablet: 2, wide: 3 }}>
          {nonEmptyColumns.map(({ heading, samples, index }) => (
            <Card key={index} stripe={fields[index] === 'ignore' ? 'neutral' : 'green'} grow>
              <Select
                label={heading || t('staffImport.columns.unnamed', { number: index + 1 })}
                hint={joinParts(...samples)}
                options={fieldOptions}
                value={fields[index]}
                disabled={disabled}
                onChange={(field) => setField(index, field)}
              />
            </Card>
          ))}
        </Grid>
      </Section>
      {preview.sheets.length === 0 && (
        <Select
          label={t('staffImport.columns.encoding')}
          placeholder={t('staffImport.columns.encodingPlaceholder')}
          options={ENCODING_OPTIONS.map((value) => ({
            value,
            label: t(`staffImport.encodings.${value}`),
          }))}
          value={options.encoding}
          disabled={disabled}
          onChange={(encoding) =>
            onOptionsChange({
              encoding: encoding === 'auto' ? undefined : encoding,
              columns: fields.join(),
            })
          }
        />
      )}
    </>
  );
}
