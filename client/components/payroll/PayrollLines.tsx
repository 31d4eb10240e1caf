import type { PayPeriod, PayrollLine } from '@salver/core/api/routes/payShapes';
import type { Decimal } from '@salver/core/rules/money';
import { hasDifferenceDue } from '@salver/core/rules/payPeriods';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Avatar,
  Card,
  List,
  Row,
  Stack,
  Table,
  Text,
  joinParts,
  space,
  useLayout,
  type Column,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { getPayslipStatus, PayslipBadge } from './PayslipBadge';
import { PersonCell } from './PersonCell';

/** A table's header does not scroll, so in a shorter window it would leave no room for rows. */
const MIN_TABLE_WINDOW_HEIGHT = 680;

interface PayrollLinesProps {
  period: PayPeriod;
  lines: readonly PayrollLine[];
  header: ReactNode;
  empty: ReactNode;
}

const getKey = (line: PayrollLine): string => line.member.id;
const getAmountDue = (line: PayrollLine): Decimal => (line.paidOn ? '0' : line.payable);

/** One line per worker: a table on wide screens, and cards otherwise. */
export function PayrollLines({ period, lines, ...listProps }: PayrollLinesProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();
  const navigate = useNavigate();
  const isWide = useLayout() === 'wide';
  const { height } = useWindowDimensions();
  const showsDifference = hasDifferenceDue(period);
  const columns = useLineColumns(showsDifference);
  const openLine = (line: PayrollLine): void =>
    navigate('PayrollLine', { periodId: period.id, memberId: line.member.id });

  if (isWide && height >= MIN_TABLE_WINDOW_HEIGHT) {
    return (
      <Table
        {...listProps}
        label={t('payroll.title')}
        items={lines}
        keyOf={getKey}
        columns={columns}
        onRowPress={openLine}
      />
    );
  }
  return (
    <List
      {...listProps}
      items={lines}
      keyOf={getKey}
      columns={{ tablet: 2 }}
      renderItem={(line) => (
        <Card onPress={() => openLine(line)} grow>
          <Row gap={space.md}>
            <Avatar name={line.member.name} />
            <Stack gap={2} grow>
              <Text variant="title" numberOfLines={2}>
                {line.member.name}
              </Text>
              <Text tone="muted" tabular>
                {joinParts(format.hours(line.hours), !line.member.active && t('payroll.inactive'))}
              </Text>
              {showsDifference && Number(getAmountDue(line)) !== 0 && (
                <Text variant="label" tone="amber" tabular>
                  {`${t('payroll.due')}: ${formatMoney(getAmountDue(line))}`}
                </Text>
              )}
            </Stack>
            <Stack gap={space.xs} align="flex-end">
              <Text variant="title" tabular>
                {formatMoney(line.total)}
              </Text>
              <PayslipBadge status={getPayslipStatus(line)} />
            </Stack>
          </Row>
        </Card>
      )}
    />
  );
}

function useLineColumns(showsDifference: boolean): Column<PayrollLine>[] {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();

  function buildMoneyColumn(
    title: string,
    getAmount: (line: PayrollLine) => Decimal,
  ): Column<PayrollLine> {
    const render = (line: PayrollLine): string =>
      Number(getAmount(line)) === 0 ? '—' : formatMoney(getAmount(line));
    return { title, render, align: 'right' };
  }

  function renderMember({ member }: PayrollLine): ReactNode {
    const caption = joinParts(member.payrollNumber, !member.active && t('payroll.inactive'));
    return <PersonCell name={member.name} caption={caption} />;
  }

  return [
    { title: t('common.roles.worker'), flex: 2.6, render: renderMember },
    { title: t('common.hours'), align: 'right', render: (line) => format.hours(line.hours) },
    {
      title: t('payroll.kinds.overtime'),
      align: 'right',
      render: ({ overtimeHours }) => (overtimeHours > 0 ? format.hours(overtimeHours) : '—'),
    },
    buildMoneyColumn(t('payroll.gross'), (line) => line.gross),
    { ...buildMoneyColumn(t('payroll.bonuses'), (line) => line.bonuses), flex: 1.4 },
    buildMoneyColumn(t('payroll.vouchers'), (line) => line.vouchers),
    {
      title: t('common.total'),
      align: 'right',
      render: (line) => (
        <Text weight="700" tabular>
          {formatMoney(line.total)}
        </Text>
      ),
    },
    ...(showsDifference ? [buildMoneyColumn(t('payroll.due'), getAmountDue)] : []),
    {
      title: t('payroll.payslip.title'),
      width: 130,
      align: 'right',
      render: (line) => <PayslipBadge status={getPayslipStatus(line)} />,
    },
  ];
}
