import { useTranslation } from 'react-i18next';
import { Column, Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface StepHeadingProps {
  title: string;
  stepIndex: number;
  stepCount: number;
}

/** The title and progress of one step in a flow. */
export function StepHeading({ title, stepIndex, stepCount }: StepHeadingProps) {
  const { t } = useTranslation();
  const step = stepIndex + 1;
  const progressLabel = t('onboarding.progress', { step, stepCount });
  return (
    <Column>
      <ProgressBar fraction={step / stepCount} label={progressLabel} />
      <Row $justify="space-between">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {progressLabel}
        </Text>
      </Row>
    </Column>
  );
}
