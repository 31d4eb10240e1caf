import type { Notice } from '@salver/core/api/routes/notices';
import { groupBy, unique } from '@salver/core/collections';
import type { Language } from '@salver/core/locales/catalogue';
import { voiceFor } from '@salver/core/locales/voice';
import { noticePath, noticeText } from '@salver/core/noticeText';
import { TOPIC_OF } from '@salver/core/rules/noticeTopics';
import { SECOND, toIso } from '@salver/core/rules/time';
import { screenUrl } from '@salver/core/screens';
import { isAnyOf } from '../../platform/database/sql';
import type { Sweep } from '../../platform/feature';
import { queueMail, type Mail } from '../../platform/mail/queueMail';
import type { AgencyScope } from '../../platform/scope';
import { noticesWithNames } from './queries';

/** A member's first notice waits this long for others to share its e-mail. */
const GATHERING = 20 * SECOND;
const MOST_LISTED = 20;

interface Recipient {
  id: string;
  email: string;
  language: Language;
}

function mailOf({ agency, settings }: AgencyScope, member: Recipient, notices: Notice[]): Mail {
  const voice = voiceFor(member.language);
  const { t, language } = voice;
  const inAgency = { agency: agency.id };
  const listed = notices.slice(0, MOST_LISTED);
  const items = listed.map((notice) => {
    const { title, body, detail } = noticeText(notice, voice);
    const url = settings.appUrl + noticePath(notice, inAgency);
    return { label: title, url, lines: detail ? [body, detail] : [body] };
  });
  const only = items.length === 1 ? items[0] : undefined;
  const values = { agency: agency.name, count: notices.length, listed: listed.length };
  const heading = t('mail.notices.heading', values);
  return {
    concerns: unique([member.id, ...listed.flatMap(({ about }) => about?.id ?? [])]),
    letter: {
      to: member.email,
      language,
      subject: only ? `${only.label} · ${listed[0]?.shift?.eventName ?? agency.name}` : heading,
      heading,
      paragraph: notices.length > MOST_LISTED ? t('mail.notices.cutShort', values) : undefined,
      items,
      button: {
        label: t('mail.notices.button'),
        url: only?.url ?? settings.appUrl + screenUrl('Notifications', inAgency),
      },
      footnote: t('mail.notices.footnote', values),
      footLink: {
        label: t('mail.notices.choose'),
        url: settings.appUrl + screenUrl('NotificationChoices', inAgency),
      },
    },
  };
}

/** Turns each member's waiting notices into one e-mail, in the transaction that marks them mailed. */
export const mailNotices: Sweep = {
  name: 'mail notices',
  due: (database, now) =>
    database
      .selectFrom('notices')
      .select('agencyId')
      .distinct()
      .where('toMail', '=', true)
      .where('createdAt', '<=', toIso(now - GATHERING)),
  async run(scope) {
    const { db, now } = scope;
    const dueMembers = db
      .selectFrom('notices')
      .select('memberId')
      .where('toMail', '=', true)
      .where('createdAt', '<=', toIso(now - GATHERING));
    const taken = await db
      .updateTable('notices')
      .set({ toMail: false })
      .where('toMail', '=', true)
      .where('memberId', 'in', dueMembers)
      .returning(['id', 'memberId'])
      .execute();
    const members = await db
      .selectFrom('members')
      .select(['id', 'email', 'language', 'mutedTopics'])
      .where(isAnyOf('id', unique(taken.map(({ memberId }) => memberId))))
      .where('email', 'is not', null)
      .where('emailVerifiedAt', 'is not', null)
      .where('notificationConsentAt', 'is not', null)
      .$narrowType<{ email: string }>()
      .execute();
    const notices = await noticesWithNames(scope)
      .select('memberId')
      .where(
        isAnyOf(
          'notices.id',
          taken.map(({ id }) => id),
        ),
      )
      .where(
        isAnyOf(
          'memberId',
          members.map(({ id }) => id),
        ),
      )
      .orderBy('position')
      .execute();

    const byMember = groupBy(notices, ({ memberId }) => memberId);
    const mails = members.flatMap((member) => {
      const own = byMember.get(member.id) ?? [];
      const wanted = own.filter(({ kind }) => !member.mutedTopics.includes(TOPIC_OF[kind]));
      return wanted.length > 0 ? mailOf(scope, member, wanted) : [];
    });
    await queueMail(scope, mails);
  },
};
