import { HeaderTitle } from '@react-navigation/elements';
import { Platform } from 'react-native';

// A header has one line and a fixed height, so its title names nothing that the screen does not.
const MAX_TITLE_SCALE = 1.2;

function renderHeaderTitle(props) {
  return <HeaderTitle maxFontSizeMultiplier={MAX_TITLE_SCALE} {...props} />;
}

export const STACK_OPTIONS = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  // iOS draws the title natively, at a fixed size.
  headerTitle: Platform.OS === 'ios' ? undefined : renderHeaderTitle,
};
