import { render } from '@testing-library/react-native';
import { TamaguiProvider } from 'tamagui';

import { tamaguiConfig } from '../app/theme/tamaguiConfig';

/** Renders an element that needs the theme and no store. */
export function renderComponent(element) {
  return render(
    <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
      {element}
    </TamaguiProvider>,
  );
}
