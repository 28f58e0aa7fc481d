import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { ActivityCard } from '../../components/activity/ActivityCard';
import { EmptyState, PagedList, Screen } from '../../components/common';
import { useListActivitiesInfiniteQuery } from '../../services/activity';

export function ActivityScreen() {
  const { t } = useTranslation();
  const query = useListActivitiesInfiniteQuery({});
  return (
    <Screen title={t('activity.title')} layout="list">
      <PagedList
        query={query}
        renderItem={activity => <ActivityCard activity={activity} />}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title={t('activity.empty.title')}
            message={t('activity.empty.message')}
          />
        }
      />
    </Screen>
  );
}
