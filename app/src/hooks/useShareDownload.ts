import type { LocalFile } from '../device/device';
import { useEnvironment } from '../environment';

/** Turns the trigger of a defineDownload() mutation into "download, then open the share sheet". */
export function useShareDownload<Input>(download: (input: Input) => Promise<{ data?: LocalFile }>) {
  const { device } = useEnvironment();
  return async (input: Input): Promise<void> => {
    const { data: file } = await download(input);
    if (file) await device.shareFile(file);
  };
}
