import type { Point } from '@salver/core/rules/geo';
import { useAction, useConfirm, useToast, type Action } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useText } from '@/hooks/useText';

/** Reads the device's position once, giving the reason before the system asks for permission. */
export function useOwnPosition(reason: string, onFound: (point: Point) => unknown): Action {
  const t = useText();
  const confirm = useConfirm();
  const toast = useToast();
  const { position } = useServices();

  async function locate(): Promise<unknown> {
    let permission = await position.permission();
    if (permission === 'undetermined') {
      const title = t('places.useMyPosition');
      if (!(await confirm({ title, message: reason, action: t('common.continue') }))) return;
    }
    if (permission !== 'granted') permission = await position.requestPermission();
    const fix = permission === 'granted' ? await position.currentFix() : null;
    if (fix) return onFound(fix);
    toast(t(permission === 'granted' ? 'places.noFix' : 'places.noPermission'), {
      tone: 'red',
      retry: locate,
    });
  }
  return useAction(locate);
}
