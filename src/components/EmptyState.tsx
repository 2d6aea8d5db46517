import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {type ActionProps, Button} from './Button';
import {Icon} from './Icon';
import {Stack} from './Layout';
import {SeaIllustration} from './artwork/SeaIllustration';
import {createThemedStyles} from '../theme/useTheme';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the ship illustration, for an error or a search with no result. */
  icon?: LucideIcon;
  action?: ActionProps;
}

/** Fills the remaining height of a `ScrollContent`. */
export function EmptyState({title, message, icon, action}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap={20} align="center" justify="center" style={styles.container}>
      {icon ? (
        <View style={styles.disc}>
          <Icon icon={icon} size={36} color="primary" />
        </View>
      ) : (
        <SeaIllustration />
      )}
      <Stack gap={8} style={styles.text}>
        <AppText variant="figure" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {flexGrow: 1, paddingHorizontal: 12, paddingVertical: 16},
  text: {alignSelf: 'stretch'},
  disc: {
    width: 96,
    height: 96,
    borderRadius: 48,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
}));
