import {
  DEFAULT_EXPENSE_ACCOUNT,
  findCategory,
  type ExpenseCategory,
} from '@treuva/domain/expenses/categories';
import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import Armchair from 'lucide-react-native/icons/armchair';
import Building from 'lucide-react-native/icons/building';
import Car from 'lucide-react-native/icons/car';
import Cog from 'lucide-react-native/icons/cog';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Handshake from 'lucide-react-native/icons/handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Package from 'lucide-react-native/icons/package';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stamp from 'lucide-react-native/icons/stamp';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

const ICONS_BY_ACCOUNT: Record<ExpenseCategory['account'], LucideIcon> = {
  '6500': Paperclip,
  '6640': Utensils,
  '6570': AppWindow,
  '6510': Smartphone,
  '6200': Car,
  '6000': Building,
  '4000': Package,
  '4200': ShoppingCart,
  '4400': Handshake,
  '6600': Megaphone,
  '6300': ShieldCheck,
  '6530': Scale,
  '6400': Zap,
  '6100': Wrench,
  '5800': GraduationCap,
  '6360': Stamp,
  '6940': Landmark,
  '1520': Laptop,
  '1510': Armchair,
  '1500': Cog,
  '6700': ReceiptText,
};

export function getCategoryIcon(account: string): LucideIcon {
  return ICONS_BY_ACCOUNT[findCategory(account)?.account ?? DEFAULT_EXPENSE_ACCOUNT];
}
