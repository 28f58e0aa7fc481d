import { Button, Fill, Row, type MenuAction } from '../common';
import { OfflineHint } from './OfflineHint';

/** The first of `steps` is the main button, on the right. */
export function NextSteps({ steps }: { steps: MenuAction[] }) {
  const buttons = steps.map(({ label, disabled, onPress }, index) => (
    <Fill key={label}>
      <Button
        label={label}
        variant={index === 0 ? 'primary' : 'secondary'}
        isCompact={steps.length > 1}
        disabled={disabled}
        onPress={onPress}
      />
    </Fill>
  ));
  return (
    <>
      {steps.some(step => step.disabled) && <OfflineHint />}
      <Row>{buttons.reverse()}</Row>
    </>
  );
}
