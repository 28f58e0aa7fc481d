import { formatAddressLines } from '@treuva/domain/address';
import type { Contact } from '@treuva/domain/contract/contacts';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Avatar, Card, Chip, Column, Fill, Row, showErrorToast, Text, Touchable } from '../common';

interface ContactLineProps {
  icon: LucideIcon;
  text: string;
  /** Makes the line a link. */
  url?: string;
}

const Line = styled(Row)`
  min-height: ${({ theme }) => theme.minTouchSize}px;
`;

function ContactLine({ icon: Icon, text, url }: ContactLineProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const content = (
    <Line $gap={12}>
      <Icon size={18} color={colors.secondaryText} />
      <Fill>
        <Text color={url ? 'brand' : 'default'} selectable={!url}>
          {text}
        </Text>
      </Fill>
    </Line>
  );
  if (!url) return content;
  const openUrl = () =>
    void Linking.openURL(url).catch(() => showErrorToast(t('contacts.detail.noApp')));
  return (
    <Touchable role="link" onPress={openUrl}>
      {content}
    </Touchable>
  );
}

export function ContactHeaderCard({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const { name, type, email, phone } = contact;
  const address = formatAddressLines(contact.address).join(', ');
  return (
    <Card>
      <Row $gap={12}>
        <Avatar name={name} size={56} />
        <Fill $gap={4}>
          <Text role="heading" variant="heading" selectable>
            {name}
          </Text>
          <Row $gap={4} $wrap>
            {type !== 'supplier' && <Chip label={t('contacts.types.customer')} tone="brand" />}
            {type !== 'customer' && <Chip label={t('contacts.types.supplier')} />}
            {contact.archived && (
              <Chip label={t('contacts.archive.status')} tone="attention" icon={Archive} />
            )}
          </Row>
        </Fill>
      </Row>
      {email || phone || address ? (
        <Column $gap={0}>
          {email !== null && (
            <ContactLine
              icon={Mail}
              text={email}
              url={`mailto:${email.split('@').map(encodeURIComponent).join('@')}`}
            />
          )}
          {phone !== null && (
            <ContactLine
              icon={Phone}
              text={phone}
              url={`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`}
            />
          )}
          {address !== '' && <ContactLine icon={MapPin} text={address} />}
        </Column>
      ) : null}
    </Card>
  );
}
