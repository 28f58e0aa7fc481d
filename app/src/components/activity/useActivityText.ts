import { isTeamActivity, type ActivityDetails, type ActivityType } from '@treuva/domain/activity';
import { formatDate } from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import { formatInlineChf } from '../../i18n/i18n';

interface DescribedActivity {
  type: ActivityType;
  details: ActivityDetails;
  createdByName: string;
}

interface ActivityText {
  /** Such as "Anna Meier recorded a payment". */
  sentence: string;
  /** Such as "R-00012 · CHF 291.85 · 07.01.2027", with any reason on a second line. May be empty. */
  detail: string;
}

/** Returns `details` without those that the sentence for `type` already states. */
function omitSentenceDetails(type: ActivityType, details: ActivityDetails): ActivityDetails {
  if (isTeamActivity(type)) return { ...details, subject: undefined };
  return type === 'period_locked' ? { ...details, date: undefined } : details;
}

export function useActivityText(): (activity: DescribedActivity) => ActivityText {
  const { t } = useTranslation();

  function formatDetails({
    subject,
    amount,
    date,
    role,
    previousRole,
    count,
    reason,
  }: ActivityDetails): string {
    const roles = [previousRole, role].flatMap(value => (value ? t(`team.roles.${value}`) : []));
    const facts = [
      subject,
      roles.join(' → '),
      count !== undefined && t('activity.recordCount', { count }),
      amount && formatInlineChf(amount),
      date && formatDate(date),
    ];
    const reasonLine = reason && t('activity.reason', { reason });
    return [facts.filter(Boolean).join(' · '), reasonLine].filter(Boolean).join('\n');
  }

  return ({ type, details, createdByName }) => ({
    sentence: t(`activity.sentences.${type}`, {
      name: createdByName,
      subject: details.subject,
      level: details.level,
      date: details.date,
    }),
    detail: formatDetails(omitSentenceDetails(type, details)),
  });
}
