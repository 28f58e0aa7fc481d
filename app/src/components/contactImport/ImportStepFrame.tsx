import { useTranslation } from 'react-i18next';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  Button,
  Column,
  ProgressBar,
  Row,
  ScreenFrame,
  ScreenHeader,
  Text,
  type ButtonProps,
  type ScreenFrameProps,
} from '../common';

const STEPS = ['file', 'mapping', 'preview'] as const;

interface ImportStepFrameProps extends Pick<ScreenFrameProps, 'layout' | 'children'> {
  step: (typeof STEPS)[number];
  /** Leads to the next step. It is disabled offline. */
  button: ButtonProps;
  onBack: () => void;
}

export function ImportStepFrame({ step, button, onBack, ...frameProps }: ImportStepFrameProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useAndroidBackButton(onBack);
  const stepNumber = STEPS.indexOf(step) + 1;
  const progressLabel = t('onboarding.progress', { step: stepNumber, stepCount: STEPS.length });

  const toolbar = (
    <Column>
      <ProgressBar fraction={stepNumber / STEPS.length} label={progressLabel} />
      <Row $justify="space-between">
        <Text role="heading" variant="heading">
          {t(`contactImport.steps.${step}`)}
        </Text>
        <Text variant="caption" color="secondary">
          {progressLabel}
        </Text>
      </Row>
    </Column>
  );
  const footer = (
    <>
      {!isOnline && (
        <Text color="secondary" align="center">
          {t('common.offline.action')}
        </Text>
      )}
      <Button {...button} disabled={button.disabled || !isOnline} />
    </>
  );
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('contactImport.title')} onBack={onBack} />}
      toolbar={toolbar}
      footer={footer}
      {...frameProps}
    />
  );
}
