import type { Item } from '@treuva/domain/contract/items';
import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { ItemDetailScreen } from './ItemDetailScreen';
import { ItemEditorScreen } from './ItemEditorScreen';
import { ItemsScreen } from './ItemsScreen';

export type ItemRoutes = {
  Items: undefined;
  ItemDetail: { itemId: string };
  ItemEditor: { item: Item } | undefined;
};

export const itemScreens: ScreenDefinitions<ItemRoutes> = {
  Items: { component: ItemsScreen },
  ItemDetail: { component: ItemDetailScreen },
  ItemEditor: { component: ItemEditorScreen, isEditor: true },
};
