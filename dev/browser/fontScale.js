import { Dimensions } from 'react-native';

/** Reports the root element's data-font-scale as the phone's fontScale, from the next resize. */
export function startReportingFontScale() {
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
