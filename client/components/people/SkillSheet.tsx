import { invalidField } from '@salver/core/api/refusal';
import type { Skill } from '@salver/core/api/routes/skills';
import { fold } from '@salver/core/search';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormText, Sheet, useAction, useConfirm, useSubmit } from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

interface SkillSheetProps {
  /** The skill to edit. Undefined adds a new one. */
  skill?: Skill;
  allSkills: readonly Skill[];
  onClose(): void;
}

export function SkillSheet({ skill, allSkills, onClose }: SkillSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const form = useForm({ defaultValues: { name: skill?.name ?? '' } });

  const confirmMerge = (source: Skill, target: Skill): Promise<boolean> =>
    confirm({
      title: t('people.skills.mergeQuestion', { source: source.name, target: target.name }),
      message: t('people.skills.mergeMessage'),
      action: t('people.skills.merge'),
    });

  const save = useSubmit(form, async ({ name }) => {
    const duplicate = allSkills.find(
      (other) => other.id !== skill?.id && fold(other.name) === fold(name.trim()),
    );
    if (skill) {
      if (duplicate && !(await confirmMerge(skill, duplicate))) return false;
      await send('PUT /skills/:skillId', {
        params: { skillId: skill.id },
        body: { name, merge: duplicate !== undefined },
      });
    } else {
      if (duplicate) throw invalidField('name', 'name_taken');
      await send('POST /skills', { body: { name } });
    }
    onClose();
    return true;
  });

  const remove = useAction(async ({ id, name }: Skill) => {
    const isConfirmed = await confirm({
      title: t('people.skills.deleteQuestion', { name }),
      message: t('people.skills.deleteMessage'),
      action: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;
    await send('DELETE /skills/:skillId', { params: { skillId: id } });
    onClose();
  });

  return (
    <Sheet
      title={t(skill ? 'people.skills.edit' : 'people.skills.add')}
      onClose={onClose}
      dirty={save.dirty}
      footer={
        <>
          {skill && (
            <Button
              label={t('common.delete')}
              variant="tinted"
              tone="red"
              busy={remove.busy}
              onPress={() => remove.run(skill)}
            />
          )}
          <Button label={t('common.save')} busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <FormText
        control={form.control}
        name="name"
        label={t('common.name')}
        placeholder={t('people.skills.placeholder')}
        hint={skill && t('people.skills.renameHint')}
        icon="award"
        autoFocus={!skill}
        onSubmitEditing={save.run}
        required
      />
    </Sheet>
  );
}
