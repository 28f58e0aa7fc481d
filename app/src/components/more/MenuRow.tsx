import BookOpen from 'lucide-react-native/icons/book-open';
import BookUser from 'lucide-react-native/icons/book-user';
import Building from 'lucide-react-native/icons/building';
import Download from 'lucide-react-native/icons/download';
import Landmark from 'lucide-react-native/icons/landmark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Package from 'lucide-react-native/icons/package';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { LinkRow } from '../common';

const ICONS_BY_ROUTE = {
  Contacts: BookUser,
  Items: Package,
  Books: BookOpen,
  Expenses: ReceiptText,
  Bank: Landmark,
  Vat: Percent,
  Notes: MessagesSquare,
  Activity: ScrollText,
  Team: Users,
  Settings,
  CompanyExport: Download,
  NewCompany: Building,
};

export function MenuRow({ route }: { route: keyof typeof ICONS_BY_ROUTE }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <LinkRow
      label={t(`more.rows.${route}`)}
      icon={ICONS_BY_ROUTE[route]}
      onPress={() => navigation.navigate(route)}
    />
  );
}
