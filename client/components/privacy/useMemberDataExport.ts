import { useAction, type Action } from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { saveFile } from '@/services/saveFile';

/** Downloads a member's records as their manager. */
export function useMemberDataExport(memberId: string): Action {
  const send = useSend();
  return useAction(async () =>
    saveFile(
      await send('GET /members/:memberId/data-export', { params: { memberId } }, { quiet: true }),
    ),
  );
}
