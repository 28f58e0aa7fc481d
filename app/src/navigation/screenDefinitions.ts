import type { ComponentType } from 'react';

interface ScreenDefinition<Params> {
  component: ComponentType<{ route: { params: Params } }>;
  /** An editor slides up and cannot be swiped away. */
  isEditor?: boolean;
}

export type ScreenDefinitions<Routes> = {
  [Name in keyof Routes]: ScreenDefinition<Routes[Name]>;
};
