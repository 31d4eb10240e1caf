import { Refusal } from '@salver/core/api/refusal';
import { useState, type ReactNode } from 'react';
import { FileStep } from '@/components/staffImport/FileStep';
import { ImportCounts, type ImportResult } from '@/components/staffImport/ImportCounts';
import { loadDraft, type ImportDraft } from '@/components/staffImport/importDraft';
import { ImportStepBar } from '@/components/staffImport/ImportStepBar';
import { ImportWizard } from '@/components/staffImport/ImportWizard';
import { Button, EmptyState, Screen, useAction } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { pickStaffFile } from '@/services/pickStaffFile';

export default function StaffImportScreen(): ReactNode {
  const send = useSend();
  const getRefusalText = useRefusalText();
  const [draft, setDraft] = useState<ImportDraft>();
  const [result, setResult] = useState<ImportResult>();
  const [fileError, setFileError] = useState<string>();

  const pickFile = useAction(async () => {
    setFileError(undefined);
    try {
      const file = await pickStaffFile();
      if (file) setDraft(await loadDraft(send, file));
    } catch (error) {
      // An error in the file stays visible, since it says how to fix the file.
      if (!(error instanceof Refusal) || error.passing) throw error;
      setFileError(getRefusalText(error));
    }
  });

  if (result) return <ImportSummary result={result} />;
  if (draft)
    return (
      <ImportWizard
        initialDraft={draft}
        onCancel={() => setDraft(undefined)}
        onImported={setResult}
      />
    );
  return (
    <Screen width="form" toolbar={<ImportStepBar step="file" />}>
      <FileStep pickFile={pickFile} error={fileError} />
    </Screen>
  );
}

function ImportSummary({ result }: { result: ImportResult }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  return (
    <Screen
      width="form"
      footer={
        <>
          <Button
            label={t('staffImport.result.openTeam')}
            variant="secondary"
            onPress={() => navigate.backTo('Team')}
          />
          <Button
            label={t('staffImport.result.invite')}
            icon="send"
            onPress={() => navigate.replace('Invites')}
          />
        </>
      }
    >
      <ImportCounts {...result} />
      <EmptyState
        icon="check-circle"
        tone="green"
        title={t('staffImport.result.title', { count: result.added })}
        message={t('staffImport.result.message')}
      />
    </Screen>
  );
}
