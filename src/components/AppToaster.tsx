import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullWindowOverlay} from 'react-native-screens';
import {Toaster} from 'sonner-native';

import {Icon} from './Icon';
import {radii} from '../theme/metrics';
import {fontFamilies, textVariants} from '../theme/typography';
import {createThemedStyles} from '../theme/useTheme';

/** Clears the tab bar and a screen's main action. */
const BOTTOM_OFFSET = 88;

/** iOS needs an overlay to show a toast above a modal. The default one takes over VoiceOver. */
function IosToastOverlay({children}: {children: ReactNode}): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function AppToaster(): ReactElement {
  const styles = useStyles();
  return (
    <Toaster
      ToasterOverlayWrapper={Platform.OS === 'ios' ? IosToastOverlay : undefined}
      position="bottom-center"
      offset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
      visibleToasts={1}
      duration={3500}
      icons={{
        success: <Icon icon={CircleCheck} color="success" />,
        error: <Icon icon={CircleAlert} color="danger" />,
        warning: <Icon icon={TriangleAlert} color="warning" />,
        info: <Icon icon={Info} color="primary" />,
      }}
      toastOptions={{
        style: styles.toast,
        titleStyle: styles.title,
        descriptionStyle: styles.description,
      }}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
    boxShadow: '0 6px 20px rgba(7, 19, 31, 0.2)',
  },
  title: {
    ...textVariants.body,
    fontFamily: fontFamilies.semibold,
    fontWeight: 'normal',
    color: colors.text,
  },
  description: {...textVariants.caption, color: colors.textSecondary},
}));
