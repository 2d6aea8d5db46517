import type {ReactElement} from 'react';

import {getInitials} from './initials';
import {AppText} from '../../components/AppText';
import {Stack} from '../../components/Layout';
import {useTheme} from '../../theme/useTheme';

export function PersonAvatar({name, size = 36}: {name: string; size?: number}): ReactElement {
  const backgroundColor = useTheme().colors.primaryTint;
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{width: size, height: size, borderRadius: size / 2, backgroundColor}}>
      <AppText
        weight="semibold"
        color="primary"
        allowFontScaling={false}
        style={{fontSize: size * 0.38, lineHeight: size * 0.5}}>
        {getInitials(name)}
      </AppText>
    </Stack>
  );
}
