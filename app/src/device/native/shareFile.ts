import Share from 'react-native-share';
import type { LocalFile } from '../device';

/** The file is not deleted here, because on Android the receiving app reads it afterwards. */
export async function shareFile({ uri, mimeType }: LocalFile): Promise<void> {
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
}
