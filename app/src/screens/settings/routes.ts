import type { Company } from '@treuva/domain/contract/company';
import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { BankSettingsScreen } from './BankSettingsScreen';
import { CompanySettingsScreen } from './CompanySettingsScreen';
import { InvoicingSettingsScreen } from './InvoicingSettingsScreen';
import { SettingsScreen } from './SettingsScreen';
import { TaxSettingsScreen } from './TaxSettingsScreen';

export type SettingsEditorName =
  'CompanySettings' | 'BankSettings' | 'InvoicingSettings' | 'TaxSettings';

export type SettingsRoutes = { Settings: undefined } & Record<
  SettingsEditorName,
  { company: Company }
>;

export const settingsScreens: ScreenDefinitions<SettingsRoutes> = {
  Settings: { component: SettingsScreen },
  CompanySettings: { component: CompanySettingsScreen, isEditor: true },
  BankSettings: { component: BankSettingsScreen, isEditor: true },
  InvoicingSettings: { component: InvoicingSettingsScreen, isEditor: true },
  TaxSettings: { component: TaxSettingsScreen, isEditor: true },
};
