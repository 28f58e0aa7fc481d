import { SETUP_STEPS } from '@treuva/domain/contract/dashboard';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { useAppNavigation } from '../../navigation/routes';
import { useGetCompanyQuery } from '../../services/company';
import { useGetSetupProgressQuery } from '../../services/dashboard';
import { Chip, ListRow, RowGroup, Section, Text } from '../common';

const ROUTES_BY_STEP = {
  logo: 'Settings',
  contact: 'Contacts',
  item: 'Items',
  team: 'Team',
} as const;

export function SetupChecklist() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  const { data: progress } = useGetSetupProgressQuery();
  const { data: company } = useGetCompanyQuery();
  if (!progress || !company) return null;

  const doneCount = SETUP_STEPS.filter(step => progress[step]).length;
  const counter = (
    <Text variant="caption" color="secondary">{`${doneCount} / ${SETUP_STEPS.length}`}</Text>
  );
  return (
    <Section title={t('home.setup.title')} action={counter}>
      <RowGroup>
        {SETUP_STEPS.map(step => (
          <ListRow
            key={step}
            title={t(`home.setup.steps.${step}`)}
            leading={
              progress[step] ? (
                <CircleCheck size={22} color={tones.good.icon} />
              ) : (
                <Circle size={22} color={tones.neutral.icon} />
              )
            }
            trailing={
              progress[step] ? <Chip tone="good" label={t('home.setup.done')} /> : undefined
            }
            onPress={() =>
              step === 'iban'
                ? navigation.navigate('BankSettings', { company })
                : navigation.navigate(ROUTES_BY_STEP[step])
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
