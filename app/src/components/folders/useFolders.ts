import type { Folder } from '@treuva/domain/contract/folders';
import { useListFoldersQuery } from '../../services/folders';

/** All folders of the company, by name. Empty while they load. */
export function useFolders(): Folder[] {
  return useListFoldersQuery().currentData?.items ?? [];
}
