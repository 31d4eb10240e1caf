import { NO_PREMIUMS, type PremiumKind } from '@salver/core/rules/premiums';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { HolidayList } from '@/components/payroll/HolidayList';
import {
  Button,
  Card,
  FormDecimal,
  FormTime,
  ReadView,
  Row,
  Screen,
  Text,
  space,
  useSubmit,
  useToast,
} from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

export default function PremiumsScreen(): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const read = useRead('GET /premiums');
  const form = useForm({ defaultValues: NO_PREMIUMS, values: read.data });
  const { control } = form;
  const save = useSubmit(form, async (values) => {
    await send('PUT /premiums', {
      body: {
        ...values,
        nightPercent: values.nightPercent || '0',
        sundayPercent: values.sundayPercent || '0',
        holidayPercent: values.holidayPercent || '0',
      },
    });
    toast(t('common.saved'));
  });

  const renderPercentField = (kind: PremiumKind): ReactNode => (
    <FormDecimal
      control={control}
      name={`${kind}Percent`}
      label={t(`payroll.kinds.${kind}`)}
      suffix="%"
    />
  );

  return (
    <Screen width="form" read={read} dirty={save.dirty}>
      <ReadView read={read}>
        {() => (
          <>
            <Card gap={space.lg}>
              <Text tone="soft">{t('payroll.premiums.explanation')}</Text>
              {renderPercentField('night')}
              <Row gap={space.md} align="flex-start">
                {(['nightFrom', 'nightTo'] as const).map((name) => (
                  <FormTime
                    key={name}
                    control={control}
                    name={name}
                    label={t(`payroll.premiums.${name}`)}
                    required
                    grow
                  />
                ))}
              </Row>
              {renderPercentField('sunday')}
              {renderPercentField('holiday')}
              <Text tone="muted">{t('payroll.premiums.scope')}</Text>
              <Button label={t('common.save')} onPress={save.run} busy={save.busy} />
            </Card>
            <HolidayList />
          </>
        )}
      </ReadView>
    </Screen>
  );
}
