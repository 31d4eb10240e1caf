import type { Adjustment, PaidShift, PayStatement } from '../api/routes/payShapes';
import type { DocumentContext } from './context';
import { html, isolateText, type Html } from './html';
import { renderHeaderRow } from './htmlTable';
import {
  renderAmount,
  renderFields,
  renderNote,
  renderLetterhead,
  renderNotice,
  type Field,
} from './layout';

function formatWorkedTime({ agency, t, format }: DocumentContext, shift: PaidShift): string {
  const parts = [format.timeRange({ startsAt: shift.inAt, endsAt: shift.outAt }, shift.timeZone)];
  if (shift.timeZone !== agency.timeZone) parts.push(shift.timeZone.replaceAll('_', ' '));
  if (shift.breakMin > 0) parts.push(t('unpaidBreak', { minutes: shift.breakMin }));
  return parts.join(' · ');
}

function renderShift(context: DocumentContext, shift: PaidShift): Html {
  const { t, format, formatHours, formatMoney } = context;
  const unpaid = { kind: 'base', hours: 0, rate: shift.hourlyRate, amount: shift.gross } as const;
  const parts = shift.parts.length > 0 ? shift.parts : [unpaid];
  const renderParts = (getText: (part: PaidShift['parts'][number]) => string): Html[] =>
    parts.map((part) => html`<p>${getText(part)}</p>`);
  return html`<tr>
    <td class="nowrap">${format.date(shift.date, 'weekday')}</td>
    <td>
      ${isolateText(shift.eventName)} · ${isolateText(shift.jobTitle)}
      <p class="muted">${formatWorkedTime(context, shift)}</p>
    </td>
    <td class="nowrap">${renderParts((part) => t(`kinds.${part.kind}`))}</td>
    <td class="numeric">${renderParts((part) => formatHours(part.hours))}</td>
    <td class="numeric">${renderParts((part) => formatMoney(part.rate))}</td>
    <td class="numeric">${renderParts((part) => formatMoney(part.amount))}</td>
  </tr>`;
}

const renderAdjustment = ({ t, formatMoney }: DocumentContext, adjustment: Adjustment): Html =>
  html`<tr>
    <td></td>
    <td>${isolateText(adjustment.label)}</td>
    <td colspan="3">${t(`kinds.${adjustment.type}`)}</td>
    <td class="numeric">${formatMoney(adjustment.amount)}</td>
  </tr>`;

/** The caption is part of the table header, so that every page names the worker. */
function renderLines(context: DocumentContext, statement: PayStatement): Html {
  const { t, format } = context;
  return html`<table>
    <thead>
      <tr>
        <th class="caption" colspan="6">
          ${isolateText(statement.member.name)} · ${format.dateRange(statement.period)}
        </th>
      </tr>
      ${renderHeaderRow([
        { header: t('date'), kind: 'date' },
        { header: t('detail'), kind: 'text' },
        { header: t('kind'), kind: 'text' },
        { header: t('hours'), kind: 'hours' },
        { header: t('rate'), kind: 'money' },
        { header: t('amount'), kind: 'money' },
      ])}
    </thead>
    <tbody class="rows">
      ${statement.shifts.map((shift) => renderShift(context, shift))}
      ${statement.adjustments.map((adjustment) => renderAdjustment(context, adjustment))}
    </tbody>
  </table>`;
}

function getWorkerFields({ t, format }: DocumentContext, statement: PayStatement): Field[] {
  const { member, hours, overtimeHours, revision, paidOn } = statement;
  return [
    [t('worker'), member.name],
    [t('payrollNumber'), member.payrollNumber],
    [t('hours'), format.number(hours)],
    [t('overtimeHours'), overtimeHours > 0 && format.number(overtimeHours)],
    [t('revision'), revision > 1 && format.number(revision)],
    [t('paidOn'), paidOn && format.date(paidOn)],
  ];
}

function renderSummary(context: DocumentContext, statement: PayStatement): Html {
  const { t } = context;
  const { gross, bonuses, vouchers, total, alreadyPaid, payable } = statement;
  const lines = [renderAmount(context, t('payForHours'), gross)];
  if (Number(bonuses) > 0) lines.push(renderAmount(context, t('bonuses'), bonuses));
  if (Number(vouchers) > 0) lines.push(renderAmount(context, t('vouchers'), vouchers));
  if (Number(alreadyPaid) > 0) {
    lines.push(
      renderAmount(context, t('total'), total),
      renderAmount(context, t('alreadyPaid'), alreadyPaid),
      renderAmount(context, t('difference'), payable, 'total'),
    );
  } else {
    lines.push(renderAmount(context, t('total'), total, 'total'));
  }
  return html`<div class="summary">${lines}</div>`;
}

export function renderPayslip(context: DocumentContext, statement: PayStatement): Html {
  const { t } = context;
  return html`${renderLetterhead(context, t('titles.payslip'), statement.period)}
    ${statement.issuedAt === null && renderNotice(t('draftNotice'))}
    ${statement.replaced && renderNotice(t('replacedNotice'))}
    ${renderFields(getWorkerFields(context, statement))} ${renderLines(context, statement)}
    <div class="closing">
      ${renderSummary(context, statement)} ${renderNote(context, t('grossNote'))}
    </div>`;
}

/** `statement.paidOn` must be set. */
export function renderReceipt(context: DocumentContext, statement: PayStatement): Html {
  const { t, format, formatMoney } = context;
  const isOverpayment = Number(statement.payable) < 0;
  const sentence = t(isOverpayment ? 'overpaymentStatement' : 'paymentStatement', {
    amount: formatMoney(statement.payable.replace('-', '')),
    period: format.dateRange(statement.period),
  });
  return html`${renderLetterhead(context, t('titles.receipt'), statement.period)}
    ${renderFields(getWorkerFields(context, statement))}
    <p class="statement">${sentence}</p>
    <div class="closing">
      ${renderSummary(context, statement)}
      <div class="signatures muted">
        <p>${t('agencySignature')}</p>
        <p>${t('workerSignature')}</p>
      </div>
      ${renderNote(context, t('grossNote'))}
    </div>`;
}
