import { RefreshControl } from 'react-native';
import { useTheme } from 'styled-components/native';
import { baseService, invalidateRecords } from '../services/baseService';
import { useAppDispatch } from '../store/hooks';
import { refreshProfile } from '../store/sessionThunks';
import { usePendingAction } from './usePendingAction';

/** Returns a RefreshControl that reloads the user's role and every mounted query. */
export function usePullToRefresh() {
  const dispatch = useAppDispatch();
  const { colors, tones } = useTheme();
  const { runAction, isPending } = usePendingAction(async () => {
    await dispatch(refreshProfile());
    dispatch(invalidateRecords());
    await Promise.all(dispatch(baseService.util.getRunningQueriesThunk()));
  });
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      tintColor={tones.brand.icon}
      colors={[tones.brand.icon]}
      progressBackgroundColor={colors.card}
    />
  );
}
