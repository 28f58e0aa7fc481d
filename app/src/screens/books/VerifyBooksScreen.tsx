import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { VerificationResult } from '../../components/books/VerificationResult';
import {
  Button,
  IconTile,
  ListRow,
  OfflineHint,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../../components/common';
import { useVerifyBooksMutation } from '../../services/books';

const CHECKS = [
  ['chain', Link],
  ['balances', CalendarCheck],
  ['openItems', ListChecks],
] as const;

export function VerifyBooksScreen() {
  const { t } = useTranslation();
  const [verifyBooks, { data: verification }] = useVerifyBooksMutation();
  const footer = (
    <>
      <OfflineHint />
      <Button label={t('books.verify.start')} requiresServer onPress={() => verifyBooks()} />
    </>
  );
  return (
    <Screen title={t('books.verify.title')} footer={footer}>
      {verification && <VerificationResult verification={verification} />}
      <Section title={t('books.verify.checksTitle')}>
        <RowGroup>
          {CHECKS.map(([check, icon]) => (
            <ListRow
              key={check}
              title={t(`books.verify.checks.${check}.title`)}
              subtitle={t(`books.verify.checks.${check}.message`)}
              leading={<IconTile icon={icon} />}
            />
          ))}
        </RowGroup>
      </Section>
      <Text variant="caption" color="secondary">
        {t('books.verify.disclaimer')}
      </Text>
    </Screen>
  );
}
