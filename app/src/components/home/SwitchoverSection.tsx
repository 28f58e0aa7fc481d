import FileInput from 'lucide-react-native/icons/file-input';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { IconTile, ListRow, RowGroup, Section } from '../common';

/** The first steps of a company that has kept its books elsewhere until now. */
export function SwitchoverSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('invoices.carryOver.description')}>
      <RowGroup>
        <ListRow
          title={t('books.opening.title')}
          leading={<IconTile icon={Flag} />}
          onPress={() => navigation.navigate('OpeningBalancesEditor')}
        />
        <ListRow
          title={t('invoices.carryOver.action')}
          leading={<IconTile icon={FileInput} />}
          onPress={() => navigation.navigate('CarriedOverEditor')}
        />
      </RowGroup>
    </Section>
  );
}
