import type { ActivityType } from '@treuva/domain/activity';
import type { Activity } from '@treuva/domain/contract/activity';
import { formatTimestamp } from '@treuva/domain/dates';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import { useAppNavigation } from '../../navigation/routes';
import { Avatar, Card, Fill, IconTile, Row, Text, Touchable } from '../common';
import { useActivityText } from './useActivityText';

/** Changes that an Owner should notice while skimming the log. */
const SENSITIVE_TYPES: ActivityType[] = [
  'bank_details_changed',
  'role_changed',
  'period_reopened',
  'company_exported',
];

export const ActivityCard = memo(function ActivityCard({ activity }: { activity: Activity }) {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const getActivityText = useActivityText();
  const { type, invoiceId, invoiceNumber, createdByName, createdAt } = activity;
  const details = { subject: invoiceNumber ?? undefined, ...activity.details };
  const { sentence, detail } = getActivityText({ type, details, createdByName });

  const card = (
    <Card>
      <Row $gap={12}>
        {SENSITIVE_TYPES.includes(type) ? (
          <IconTile icon={ShieldAlert} tone="attention" />
        ) : (
          <Avatar name={createdByName} size={36} />
        )}
        <Fill $gap={2}>
          <Text variant="strong">{sentence}</Text>
          {detail ? <Text color="neutral">{detail}</Text> : null}
          <Text variant="caption" color="secondary">
            {formatTimestamp(createdAt)}
          </Text>
        </Fill>
        {invoiceId !== null && <ChevronRight size={18} color={colors.secondaryText} />}
      </Row>
    </Card>
  );
  if (!invoiceId) return card;
  return (
    <Touchable onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}>
      {card}
    </Touchable>
  );
});
