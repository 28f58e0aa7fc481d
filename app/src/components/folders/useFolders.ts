import type { Folder } from '@treuva/domain/contract/folders';
import { useListAllFoldersQuery } from '../../services/folders';

/** All folders of the company, by name. Empty while they load. */
export function useFolders(): Folder[] {
  return useListAllFoldersQuery().currentData?.items ?? [];
}
