import type { ReactElement } from 'react';

import { PropertyFields } from './PropertyFields';
import type { PropertyFormProps } from './propertyForm';
import { StepScreen } from './StepScreen';
import { Button } from '../../../shared/ui/Button';

export function PropertyStep({ form }: PropertyFormProps): ReactElement {
  return (
    <StepScreen
      stepNumber={1}
      heading="Your property"
      description="Size and age set the quantities and rates."
      spacing="form"
      footer={<Button label="Continue" onPress={form.submit} />}
    >
      <PropertyFields form={form} />
    </StepScreen>
  );
}
