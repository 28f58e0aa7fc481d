import type { DueReminder } from '@treuva/domain/contract/reminders';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Fill, Row, RowGroup, Touchable } from '../common';
import { DueText } from '../invoices/DueText';
import { ReminderFacts } from './ReminderFacts';

interface DueReminderCardProps {
  reminder: DueReminder;
  isSelected?: boolean;
  onToggle?: () => void;
}

const Body = styled(Row)`
  padding: 14px 0px 12px;
`;

/** A reminder without a recipient cannot be selected; it is shared from its preview. */
export function DueReminderCard({ reminder, isSelected, onToggle }: DueReminderCardProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  const { invoice, recipient } = reminder;
  const SelectionIcon = isSelected ? CircleCheck : Circle;
  const Icon = recipient ? SelectionIcon : Share;
  const body = (
    <Body $align="flex-start" $gap={12}>
      <Icon size={22} color={tones[isSelected ? 'brand' : 'neutral'].icon} />
      <Fill>
        <ReminderFacts reminder={reminder} />
      </Fill>
    </Body>
  );

  return (
    <RowGroup>
      {recipient ? (
        <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
          {body}
        </Touchable>
      ) : (
        body
      )}
      <Row $justify="space-between">
        <DueText invoice={invoice} />
        <Button
          label={t(recipient ? 'reminders.preview' : 'reminders.previewAndShare')}
          variant="link"
          isCompact
          onPress={() => navigation.navigate('ReminderPreview', { invoiceId: invoice.id })}
        />
      </Row>
    </RowGroup>
  );
}
