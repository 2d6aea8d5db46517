import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText, Caption} from './AppText';
import {IconButton} from './IconButton';
import {Row, Stack} from './Layout';
import {GUTTER} from '../theme/metrics';
import {createThemedStyles} from '../theme/useTheme';

interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Content under the title, inside the navy band. */
  children?: ReactNode;
}

function HeaderBand({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + 8;
  return (
    <Stack gap={12} style={[styles.band, {paddingTop}]}>
      {children}
    </Stack>
  );
}

/** The header of a bottom tab: a large title under its subtitle. */
export function TabHeader({title, subtitle, actions, children}: HeaderProps): ReactElement {
  return (
    <HeaderBand>
      <Row>
        <Stack isFlexible>
          {subtitle !== undefined && (
            <Caption color="onHeaderSecondary" numberOfLines={1}>
              {subtitle}
            </Caption>
          )}
          <AppText variant="title" color="onHeader" role="heading">
            {title}
          </AppText>
        </Stack>
        {actions}
      </Row>
      {children}
    </HeaderBand>
  );
}

/** The header of a pushed screen, with Back, or of a modal screen, with Close. */
export function ScreenHeader(props: HeaderProps & {isModal?: boolean}): ReactElement {
  const {title, subtitle, actions, children, isModal} = props;
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <HeaderBand>
      <Row gap={4} style={styles.navigationRow}>
        <IconButton
          icon={isModal ? X : ChevronLeft}
          accessibilityLabel={isModal ? 'Close' : 'Back'}
          onPress={() => navigation.goBack()}
        />
        <Stack isFlexible>
          <AppText variant="heading" color="onHeader" role="heading" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <Caption color="onHeaderSecondary" numberOfLines={1}>
              {subtitle}
            </Caption>
          )}
        </Stack>
        {actions}
      </Row>
      {children}
    </HeaderBand>
  );
}

const useStyles = createThemedStyles(colors => ({
  band: {backgroundColor: colors.header, paddingHorizontal: GUTTER, paddingBottom: 12},
  navigationRow: {marginLeft: -10, marginRight: -4},
}));
