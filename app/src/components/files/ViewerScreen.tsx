import Share from 'lucide-react-native/icons/share';
import type { ComponentProps } from 'react';
import { IconButton, Screen } from '../common';
import { PageViewer } from './PageViewer';

interface ViewerScreenProps extends ComponentProps<typeof PageViewer> {
  title: string;
  shareLabel: string;
  onShare: () => Promise<void>;
}

export function ViewerScreen({ title, shareLabel, onShare, ...viewerProps }: ViewerScreenProps) {
  const shareButton = (
    <IconButton icon={Share} label={shareLabel} requiresServer onPress={onShare} />
  );
  return (
    <Screen title={title} layout="list" actions={shareButton}>
      <PageViewer {...viewerProps} />
    </Screen>
  );
}
