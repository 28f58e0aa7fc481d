import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { IconTile, LinkRow, ListRow, RowGroup, Section } from '../common';
import { LockPeriodSheet } from './LockPeriodSheet';
import { ReopenPeriodSheet } from './ReopenPeriodSheet';
import { useLockDate } from './useLockDate';

export function ClosingSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lockSheet = useDisclosure();
  const reopenSheet = useDisclosure();
  const canPost = usePermission('books.write');
  const canLock = usePermission('periods.lock');
  const canReopen = usePermission('periods.reopen');
  const lockDate = useLockDate();
  const lockStatus = lockDate
    ? t('books.lock.lockedUntil', { lockDate })
    : t('books.lock.notLocked');
  return (
    <Section title={t('books.closing')}>
      <RowGroup>
        <LinkRow
          label={t('books.verify.title')}
          icon={ShieldCheck}
          onPress={() => navigation.navigate('VerifyBooks')}
        />
        {canLock ? (
          <LinkRow
            label={t('books.lock.title')}
            description={lockStatus}
            icon={Lock}
            onPress={lockSheet.open}
            requiresServer
          />
        ) : (
          <ListRow title={lockStatus} leading={<IconTile icon={Lock} tone="neutral" />} />
        )}
        {canReopen && lockDate && (
          <LinkRow
            label={t('books.reopen.title')}
            icon={LockOpen}
            onPress={reopenSheet.open}
            requiresServer
          />
        )}
        {canPost && (
          <LinkRow
            label={t('books.opening.title')}
            icon={Flag}
            onPress={() => navigation.navigate('OpeningBalancesEditor')}
          />
        )}
      </RowGroup>
      {lockSheet.isOpen && <LockPeriodSheet lockDate={lockDate} onClose={lockSheet.close} />}
      {reopenSheet.isOpen && lockDate && (
        <ReopenPeriodSheet lockDate={lockDate} onClose={reopenSheet.close} />
      )}
    </Section>
  );
}
