import Share from 'lucide-react-native/icons/share';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../common';
import { PageViewer } from '../files/PageViewer';

interface PdfScreenProps extends ComponentProps<typeof PageViewer> {
  title: string;
  onShare: () => Promise<void>;
}

export function PdfScreen({ title, onShare, ...viewerProps }: PdfScreenProps) {
  const { t } = useTranslation();
  const shareButton = (
    <IconButton icon={Share} label={t('deliveries.sharePdf')} requiresServer onPress={onShare} />
  );
  return (
    <Screen title={title} layout="list" actions={shareButton}>
      <PageViewer {...viewerProps} />
    </Screen>
  );
}
