import { DEFAULT_TRAVEL_KM } from '@salver/core/rules/profile';
import { hasNameColumn, type StaffField } from '@salver/core/rules/staffFile/fields';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Screen, useAction, useSubmit } from '@/components/ui';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { ColumnsStep } from './ColumnsStep';
import { DefaultsStep, type ImportDefaults } from './DefaultsStep';
import type { ImportResult } from './ImportCounts';
import { loadDraft, UPLOAD_TIMEOUT, type ImportDraft, type ParseOptions } from './importDraft';
import { ImportStepBar, type ImportStep } from './ImportStepBar';
import { ReviewStep } from './ReviewStep';

const getFields = ({ preview }: ImportDraft): StaffField[] =>
  preview.columns.map(({ field }) => field);

interface ImportWizardProps {
  initialDraft: ImportDraft;
  onCancel(): void;
  onImported(result: ImportResult): void;
}

/** The steps between choosing a file and importing it. */
export function ImportWizard({ initialDraft, onCancel, onImported }: ImportWizardProps): ReactNode {
  const t = useText();
  const send = useSend();
  const [step, setStep] = useState<Exclude<ImportStep, 'file'>>('columns');
  const [draft, setDraft] = useState(initialDraft);
  const [fields, setFields] = useState(getFields(initialDraft));
  const form = useForm<ImportDefaults>({
    defaultValues: { availability: 'anyTime', maxTravelKm: DEFAULT_TRAVEL_KM, town: '' },
  });
  const personCount = draft.preview.people.length;

  async function reloadDraft(options: ParseOptions): Promise<void> {
    const nextDraft = await loadDraft(send, draft.file, options);
    setDraft(nextDraft);
    setFields(getFields(nextDraft));
  }
  const changeOptions = useAction(reloadDraft);

  const confirmColumns = useAction(async () => {
    const columns = fields.join();
    if (columns !== getFields(draft).join()) await reloadDraft({ ...draft.options, columns });
    setStep('review');
  });
  const isLoading = changeOptions.busy || confirmColumns.busy;

  const submit = useSubmit(form, async ({ availability, ...defaults }) => {
    const query = {
      ...draft.options,
      ...defaults,
      availability: availability === 'none' ? undefined : availability,
    };
    onImported(
      await send(
        'POST /staff-import',
        { query, body: draft.file.bytes },
        { timeoutMs: UPLOAD_TIMEOUT },
      ),
    );
  });

  function goBack(): void {
    if (step === 'columns') onCancel();
    else setStep(step === 'defaults' ? 'review' : 'columns');
  }
  useAndroidBack(true, goBack);

  return (
    <Screen
      subtitle={draft.file.name}
      width={step === 'defaults' ? 'form' : 'content'}
      fill={step === 'review'}
      dirty={!submit.busy}
      toolbar={<ImportStepBar step={step} />}
      footer={
        <>
          <Button
            label={t('people.onboarding.previous')}
            variant="secondary"
            disabled={submit.busy}
            onPress={goBack}
          />
          {step === 'columns' && (
            <Button
              label={t('common.next')}
              disabled={!hasNameColumn(fields)}
              busy={isLoading}
              onPress={confirmColumns.run}
            />
          )}
          {step === 'review' && (
            <Button
              label={t('common.next')}
              disabled={personCount === 0}
              onPress={() => setStep('defaults')}
            />
          )}
          {step === 'defaults' && (
            <Button
              label={t('staffImport.defaults.submit', { count: personCount })}
              busy={submit.busy}
              onPress={submit.run}
            />
          )}
        </>
      }
    >
      {step === 'columns' && (
        <ColumnsStep
          draft={draft}
          fields={fields}
          disabled={isLoading}
          onFieldsChange={setFields}
          onOptionsChange={changeOptions.run}
        />
      )}
      {step === 'review' && <ReviewStep preview={draft.preview} />}
      {step === 'defaults' && <DefaultsStep control={form.control} preview={draft.preview} />}
    </Screen>
  );
}
