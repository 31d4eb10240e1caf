import type { HistoryRow } from '@salver/core/api/routes/history';
import { MAX_NOTE_LENGTH } from '@salver/core/rules/timesheets';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { RowFacts } from '@/components/timesheets/RowFacts';
import {
  Banner,
  Button,
  FormText,
  ReadView,
  Sheet,
  joinParts,
  useSubmit,
  useToast,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

/** A worker's view of one of their rows, from which they can query it. */
export function OwnRowSheet({ row, onClose }: { row: HistoryRow; onClose(): void }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { assignmentId } = row;
  const read = useRead('GET /history/:assignmentId', { params: { assignmentId } });
  const [isQuerying, setIsQuerying] = useState(false);
  const hasOpenQuery = row.issues.includes('queried');
  const queryLabel = t(row.inAt === null ? 'history.query.worked' : 'history.query.action');
  const queryButton = !hasOpenQuery && (
    <Button
      label={queryLabel}
      icon="message-circle"
      variant="secondary"
      onPress={() => setIsQuerying(true)}
    />
  );
  return (
    <Sheet
      title={row.eventName}
      subtitle={joinParts(format.date(row.date, 'long'), row.jobTitle)}
      onClose={onClose}
      footer={queryButton}
    >
      <ReadView read={read}>
        {(detail) => (
          <RowFacts row={detail}>
            {detail.issues.includes('queried') && (
              <Banner
                tone="amber"
                icon="message-circle"
                title={t('history.query.waiting')}
                message={detail.queryText ?? ''}
              />
            )}
            {detail.claim === 'pending' && (
              <Banner tone="amber" message={t('timesheets.claim.explanation')} />
            )}
          </RowFacts>
        )}
      </ReadView>
      {isQuerying && (
        <QuerySheet
          title={queryLabel}
          assignmentId={assignmentId}
          onClose={() => setIsQuerying(false)}
        />
      )}
    </Sheet>
  );
}

interface QuerySheetProps {
  title: string;
  assignmentId: string;
  onClose(): void;
}

function QuerySheet({ title, assignmentId, onClose }: QuerySheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const form = useForm({ defaultValues: { text: '' } });
  const submit = useSubmit(form, async (body) => {
    await send('POST /history/:assignmentId/query', { params: { assignmentId }, body });
    toast(t('history.query.sentToast'));
    onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty={submit.dirty}
      footer={<Button label={t('timesheets.query.send')} onPress={submit.run} busy={submit.busy} />}
    >
      <FormText
        control={form.control}
        name="text"
        label={t('history.query.label')}
        hint={t('history.query.hint')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        required
      />
    </Sheet>
  );
}
