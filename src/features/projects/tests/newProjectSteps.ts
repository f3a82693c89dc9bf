import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../../test/renderApp';
import { selectOption } from '../../../../test/selectOption';

/** Opens step 1 and describes a 3-bedroom condo. */
export async function fillProperty({ floorArea = '100', ageYears = '5' } = {}) {
  await pressButton('New project');
  await fillField('Project name', 'Marina condo');
  fireEvent.press(screen.getByRole('radio', { name: 'Condo' }));
  await selectOption('Property type', 'condo_3_bedroom');
  await fillField('Floor area', floorArea);
  await fillField('Property age', ageYears);
}

export async function continueToScope() {
  await pressButton('Continue');
  await screen.findByText('Step 2 of 3');
}

export async function chooseCategories(...names: string[]) {
  for (const name of names) {
    fireEvent.press(await screen.findByText(name));
  }
}

/** Goes through steps 1 and 2 with Flooring and Painting, which starts step 3. */
export async function createProject(
  property?: Parameters<typeof fillProperty>[0],
) {
  await fillProperty(property);
  await continueToScope();
  await chooseCategories('Flooring', 'Painting');
  await pressButton('Continue');
}
