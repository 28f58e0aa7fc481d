import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type ItemRoutes = {
  Items: undefined;
  ItemDetail: { itemId: string };
  ItemEditor: { itemId?: string } | undefined;
};

export const itemScreens: ScreenDefinitions<ItemRoutes> = {};
